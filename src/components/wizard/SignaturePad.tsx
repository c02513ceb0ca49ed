import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { SignaturePoint } from '../../domain/api.gen';
import {
  buildStrokePath,
  extendStroke,
  normalizePoint,
  PAD_ASPECT_RATIO,
  type Stroke,
} from '../../domain/signature';
import { colors, maxFontScales, radius, spacing, usePalette } from '../../theme';
import { Text } from '../ui';

type Props = {
  signature: Stroke[];
  hasError: boolean;
  onStrokeStart: () => void;
  onStrokeEnd: (stroke: Stroke) => void;
};

function StrokePath({ strokes, width }: { strokes: Stroke[]; width: number }) {
  if (strokes.length === 0) return null;
  return (
    <Path
      d={strokes.map((stroke) => buildStrokePath(stroke, width)).join('')}
      fill="none"
      stroke={colors.ink}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

type StrokeStore = StoreApi<{ stroke: Stroke }>;

/** The only component that renders while the finger moves. */
function CurrentStrokePath({ store, width }: { store: StrokeStore; width: number }) {
  const { stroke } = useStore(store);
  return stroke.length > 0 ? <StrokePath strokes={[stroke]} width={width} /> : null;
}

export function SignaturePad({ signature, hasError, onStrokeStart, onStrokeEnd }: Props) {
  const { t } = useTranslation('wizard');
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [strokeStore] = useState(() => createStore<{ stroke: Stroke }>(() => ({ stroke: [] })));

  function addPoint(position: SignaturePoint) {
    const point = normalizePoint(position, width);
    strokeStore.setState(({ stroke }) => ({ stroke: extendStroke(stroke, point) }));
  }

  function startStroke(position: SignaturePoint) {
    onStrokeStart();
    addPoint(position);
  }

  function endStroke() {
    onStrokeEnd(strokeStore.getState().stroke);
    strokeStore.setState({ stroke: [] });
  }

  // Without a minimum distance, the pan activates before the enclosing scroll view does.
  const pan = Gesture.Pan()
    .withTestId('signature')
    .enabled(width > 0)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate(addPoint)
    .onFinalize(endStroke);

  const borderColor = hasError ? palette.danger : palette.fieldBorder;
  return (
    <View style={[styles.frame, { backgroundColor: palette.card, borderColor }]}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={t(signature.length > 0 ? 'mandate.signedPad' : 'mandate.emptyPad')}
          accessibilityHint={t('mandate.padHint')}
          testID="signature-pad"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.pad}
        >
          <Text
            variant="small"
            color="muted"
            isCentered
            selectable={false}
            maxFontSizeMultiplier={maxFontScales.fixed}
            style={styles.caption}
          >
            {t('mandate.padCaption')}
          </Text>
          <Svg width="100%" height="100%" style={styles.drawing}>
            <Line
              x1="7%"
              x2="93%"
              y1="78%"
              y2="78%"
              stroke={palette.strongBorder}
              strokeDasharray="4 4"
            />
            <StrokePath strokes={signature} width={width} />
            <CurrentStrokePath store={strokeStore} width={width} />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  pad: { aspectRatio: PAD_ASPECT_RATIO },
  caption: { position: 'absolute', left: 0, right: 0, bottom: spacing.sm },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
