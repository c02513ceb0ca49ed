import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Parcel } from '../../domain/api.gen';
import type { Viewport } from '../../domain/camera';
import { selectLabels } from '../../domain/parcelLabels';
import type { BaseLayer } from '../../domain/tiles';
import { durations, fontFamilies } from '../../theme';
import { mapColors, parcelStyles } from '../../theme/mapStyles';

const LABEL_WIDTH = 100;
const LABEL_HEIGHT = 16;

type Props = {
  parcels: Parcel[];
  selectedParcel?: Parcel;
  viewport: Viewport;
  baseLayer: BaseLayer;
};

/**
 * Plain text over the map, valid while the camera rests. A native marker for each number would
 * cost a bitmap, and on Android would take the taps meant for the neighbouring parcel.
 */
export const ParcelLabels = memo(function ParcelLabels({
  parcels,
  selectedParcel,
  viewport,
  baseLayer,
}: Props) {
  return (
    <Animated.View aria-hidden entering={FadeIn.duration(durations.short)} style={styles.layer}>
      {selectLabels(parcels, viewport, selectedParcel).map(({ id, text, x, y, isSelected }) => (
        <Text
          key={id}
          allowFontScaling={false}
          style={[
            styles.label,
            isSelected ? styles.selected : parcelStyles[baseLayer].label,
            { left: x - LABEL_WIDTH / 2, top: y - LABEL_HEIGHT / 2 },
          ]}
        >
          {text}
        </Text>
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    textAlign: 'center',
    fontFamily: fontFamilies.medium,
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
  },
  selected: { fontFamily: fontFamilies.bold, fontSize: 13, color: mapColors.selectedLabel },
});
