import type { StyleProp, TextStyle } from 'react-native';

import { Text } from './Text';

type Props = { title: string; count?: number; style?: StyleProp<TextStyle> };

export function SectionTitle({ title, count, style }: Props) {
  return (
    <Text variant="overline" color="secondary" role="heading" style={style}>
      {count === undefined ? title : `${title} · ${count}`}
    </Text>
  );
}
