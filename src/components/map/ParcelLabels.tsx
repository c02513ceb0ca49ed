import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Parcel } from '../../domain/api.gen';
import type { Viewport } from '../../domain/camera';
import { selectLabels, type ParcelLabel } from '../../domain/parcelLabels';
import type { BaseLayer } from '../../domain/tiles';
import { durations, fontFamilies } from '../../theme';
import { parcelStyles } from '../../theme/mapStyles';

const LABEL_WIDTH = 180;
const LABEL_HEIGHT = 16;

type LabelProps = Omit<ParcelLabel, 'id'> & { baseLayer: BaseLayer };

/** Memoized, so that a selection renders only the labels that it changes. */
const Label = memo(function Label({ text, x, y, isReference, baseLayer }: LabelProps) {
  const { label, referenceLabel } = parcelStyles[baseLayer];
  return (
    <View style={[styles.anchor, { left: x, top: y }]}>
      <Text
        allowFontScaling={false}
        style={[styles.label, isReference ? [styles.bold, referenceLabel] : label]}
      >
        {text}
      </Text>
    </View>
  );
});

type Props = {
  parcels: Parcel[];
  /** Labelled with their section as well as their number. */
  namedParcels: Parcel[];
  viewport: Viewport;
  baseLayer: BaseLayer;
};

/**
 * Plain text over the map, valid while the camera is idle. A native marker for each number would
 * cost a bitmap, and on Android would take the taps meant for the neighbouring parcel.
 */
export function ParcelLabels({ parcels, namedParcels, viewport, baseLayer }: Props) {
  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View entering={FadeIn.duration(durations.short)} style={StyleSheet.absoluteFill}>
        {selectLabels(parcels, viewport, namedParcels).map(({ id, ...label }) => (
          <Label key={id} {...label} baseLayer={baseLayer} />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  anchor: {
    position: 'absolute',
    alignItems: 'center',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    marginTop: -LABEL_HEIGHT / 2,
  },
  label: {
    paddingHorizontal: 3,
    borderRadius: 4,
    fontFamily: fontFamilies.medium,
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
  },
  bold: { fontFamily: fontFamilies.bold, fontSize: 13 },
});
