import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme';
import { BLOCKS, BOUNDARIES, HIGHLIGHTED_PARCEL, VIEW_BOX } from './cadastrePaths';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Fills its parent with a cadastral plan, centred on one highlighted parcel. */
export function CadastreArtwork({ icon }: { icon?: IconName }) {
  const { t } = useTranslation();
  const gradientId = useId();
  const plan = { viewBox: VIEW_BOX, preserveAspectRatio: 'xMidYMid slice', style: styles.layer };
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg {...plan} strokeLinejoin="round">
        <Path d={BLOCKS} fill={colors.deepBlue} stroke={colors.sky} strokeOpacity={0.4} />
        <Path d={BOUNDARIES} fill="none" stroke={colors.sky} strokeOpacity={0.3} />
      </Svg>
      <Svg style={styles.layer}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.midnight} stopOpacity={0.75} />
            <Stop offset="0.3" stopColor={colors.midnight} stopOpacity={0} />
            <Stop offset="0.6" stopColor={colors.midnight} stopOpacity={0} />
            <Stop offset="0.97" stopColor={colors.midnight} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg {...plan} strokeLinejoin="round">
        <Path
          d={HIGHLIGHTED_PARCEL}
          fill={colors.cyan}
          fillOpacity={0.26}
          stroke={colors.cyan}
          strokeWidth={3}
        />
      </Svg>
      {icon ? (
        <Icon name={icon} size={26} color={colors.white} />
      ) : (
        <Text variant="chip" allowFontScaling={false}>
          {t('exampleParcel')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
