import { Children, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its rows. A row that is `false` or `null` gets none. */
export function RowsCard({ children }: { children: ReactNode }) {
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider isInset />}
          {row}
        </>
      ))}
    </Card>
  );
}
