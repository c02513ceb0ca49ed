import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radius, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';

const BLOCK = 'M8 58 112 8l60 72-22 22-88 36z';
const BOUNDARIES = 'M42 42l54 82M84 21l19 27 32 43 15 11M27 86l32-18M103 48l25-21M80 100l-30 20';
const PARCEL = 'M59 68l44-20 32 43-47 21z';

/** A block of plots with one outlined parcel, and a badge that names the subject. */
export function Illustration({ icon }: { icon: IconName }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={180} height={146} viewBox="0 0 180 146" strokeLinejoin="round">
        <Path d={BLOCK} fill={palette.card} stroke={palette.strongBorder} strokeWidth={1.5} />
        <Path d={BOUNDARIES} fill="none" stroke={palette.strongBorder} strokeWidth={1.5} />
        <Path
          d={PARCEL}
          fill={palette.icon}
          fillOpacity={0.16}
          stroke={palette.icon}
          strokeWidth={3}
        />
      </Svg>
      <View style={[styles.badge, { borderColor: palette.background }]}>
        <Icon name={icon} size={26} color={colors.cyan} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 12,
    bottom: 6,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    backgroundColor: colors.deepBlue,
  },
});
