import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ColorValue } from 'react-native';

import { usePalette } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; size?: number; color?: ColorValue };

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 22, color }: Props) {
  const palette = usePalette();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? palette.icon} />;
}
