import { Children, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its rows. */
export function RowsCard({ children }: { children: ReactNode }) {
  return (
    <Card isPadded={false}>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider isInset />}
          {row}
        </>
      ))}
    </Card>
  );
}
