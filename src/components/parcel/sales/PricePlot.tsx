import { memo } from 'react';
import { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { formatInteger } from '../../../domain/formatNumber';
import type { PlotArea, PriceChartLayout } from '../../../domain/priceChart';
import { colors, fontFamilies, usePalette } from '../../../theme';

type Props = { layout: PriceChartLayout; area: PlotArea };

/** Memoized, so that inspecting a sale does not draw every point again. */
export const PricePlot = memo(function PricePlot({ layout, area }: Props) {
  const palette = usePalette();
  const labelProps = { fill: palette.muted, fontSize: 12, fontFamily: fontFamilies.regular };
  return (
    <G>
      {layout.priceTicks.map(({ price, y }) => (
        <G key={price}>
          <Line x1={area.left} x2={area.left + area.width} y1={y} y2={y} stroke={palette.border} />
          <SvgText {...labelProps} x={area.left - 6} y={y + 4} textAnchor="end">
            {formatInteger(price)}
          </SvgText>
        </G>
      ))}
      {layout.yearTicks.map(({ year, x }) => (
        <SvgText
          {...labelProps}
          key={year}
          x={x}
          y={area.top + area.height + 18}
          textAnchor="middle"
        >
          {year}
        </SvgText>
      ))}
      {layout.sales.map(({ x, y, isOutlier }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={2.6}
          opacity={0.65}
          fill={isOutlier ? 'none' : palette.icon}
          stroke={isOutlier ? palette.icon : 'none'}
        />
      ))}
      <Polyline
        points={layout.medians.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.cyan}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {layout.medians.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3.2} fill={colors.cyan} />
      ))}
    </G>
  );
});
