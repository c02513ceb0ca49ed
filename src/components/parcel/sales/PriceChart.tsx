import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';

import { useAdapters } from '../../../adapters';
import type { PricePoint, SaleStatistics } from '../../../domain/api.gen';
import { findNearestSale, layOutPriceChart } from '../../../domain/priceChart';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../theme';
import { ChartCaption } from './ChartCaption';
import { PricePlot } from './PricePlot';

export const CHART_HEIGHT = 140;
const MARGIN = { left: 48, top: 8, right: 6, bottom: 24 };
/** A drag scrubs once it has moved this far sideways. Vertically, it is left to the sheet. */
const SCRUB_OFFSET = 6;

export function PriceChart({ statistics }: { statistics: SaleStatistics }) {
  const { t } = useTranslation('sales');
  const { formatPricePerM2 } = useFormat();
  const { haptics } = useAdapters();
  const [width, setWidth] = useState(0);
  const [selectedSale, setSelectedSale] = useState<PricePoint>();

  const area = useMemo(
    () => ({
      left: MARGIN.left,
      top: MARGIN.top,
      width: width - MARGIN.left - MARGIN.right,
      height: CHART_HEIGHT - MARGIN.top - MARGIN.bottom,
    }),
    [width],
  );
  const layout = useMemo(() => layOutPriceChart(statistics, area), [statistics, area]);
  const selected = layout.sales.find(({ sale }) => sale === selectedSale);

  function inspectSale(touch: { x: number; y: number }) {
    const sale = findNearestSale(layout.sales, touch)?.sale;
    if (sale !== selectedSale) haptics.playSelection();
    setSelectedSale(sale);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_OFFSET, SCRUB_OFFSET])
      .failOffsetY([-SCRUB_OFFSET, SCRUB_OFFSET])
      .onUpdate(inspectSale),
    Gesture.Tap().runOnJS(true).maxDistance(SCRUB_OFFSET).onStart(inspectSale),
  );
  const medians = statistics.years.map(({ year, medianPricePerM2, pricedCount }) =>
    t('chart.year', { year, price: formatPricePerM2(medianPricePerM2), count: pricedCount }),
  );

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={[t('chart.summary'), ...medians].join(' ')}
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.chart}
        >
          {width > 0 && (
            <Svg width={width} height={CHART_HEIGHT}>
              <PricePlot layout={layout} area={area} />
              {selected && (
                <Circle
                  cx={selected.x}
                  cy={selected.y}
                  r={5}
                  fill={colors.primary}
                  stroke={colors.white}
                  strokeWidth={2}
                />
              )}
            </Svg>
          )}
        </View>
      </GestureDetector>
      <ChartCaption selected={selected} />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
