import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Geometry } from '../../domain/api.gen';
import { buildOutlinePath } from '../../domain/outline';
import { colors, radius } from '../../theme';

type Props = { geometry: Geometry; size?: number };

export const ParcelThumbnail = memo(function ParcelThumbnail({ geometry, size = 52 }: Props) {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg width={size} height={size}>
        <Path
          d={buildOutlinePath(geometry, size, size * 0.17)}
          fill={colors.sky}
          fillOpacity={0.22}
          fillRule="evenodd"
          stroke={colors.sky}
          strokeWidth={1.75}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.md, backgroundColor: colors.deepBlue },
});
