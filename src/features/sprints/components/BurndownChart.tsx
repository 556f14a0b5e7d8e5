import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { fonts, useTheme } from '../../../shared/theme';
import type { BurndownDay } from '../model/burndown';
import { getDayStart } from '../model/calendar';
import { CHART_HEIGHT_DP, getChartGeometry, type Point } from '../model/chartGeometry';

const LABEL_FONT = { fontFamily: fonts.medium, fontSize: 11 };

interface BurndownChartProps {
  days: BurndownDay[];
  /** The chart's values in words, for screen readers. */
  textAlternative: string;
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function Plot({ days, width }: { days: BurndownDay[]; width: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bounds, valueTicks, dayTicks, nonWorkingBands, idealLine, remainingLine, remainingArea } =
    getChartGeometry(days, width);
  const latestPoint = remainingLine.at(-1);

  return (
    <Svg width={width} height={CHART_HEIGHT_DP} aria-hidden>
      <Defs>
        <LinearGradient id="remainingArea" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.26} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {nonWorkingBands.map(band => (
        <Rect key={band.x} {...band} fill={colors.surfaceVariant} />
      ))}
      {valueTicks.map(({ value, y }) => (
        <G key={value}>
          <Line
            x1={bounds.left}
            x2={bounds.right}
            y1={y}
            y2={y}
            stroke={colors.outline}
            strokeWidth={value === 0 ? 1 : 0.5}
          />
          <Text
            {...LABEL_FONT}
            x={bounds.left - 8}
            y={y + 4}
            textAnchor="end"
            fill={colors.mutedText}
          >
            {value}
          </Text>
        </G>
      ))}
      {dayTicks.map(({ day, x }) => (
        <Text
          key={day}
          {...LABEL_FONT}
          x={x}
          textAnchor="middle"
          y={bounds.bottom + 18}
          fill={colors.mutedText}
        >
          {format(getDayStart(day), t('time.datePattern'))}
        </Text>
      ))}
      <Polygon points={formatPoints(remainingArea)} fill="url(#remainingArea)" />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Polyline
          points={formatPoints(idealLine)}
          stroke={colors.mutedText}
          strokeWidth={1.5}
          strokeDasharray={[3, 5]}
        />
        <Polyline points={formatPoints(remainingLine)} stroke={colors.primary} strokeWidth={2.5} />
      </G>
      {latestPoint && (
        <G fill={colors.primary}>
          <Circle cx={latestPoint.x} cy={latestPoint.y} r={9} opacity={0.2} />
          <Circle
            cx={latestPoint.x}
            cy={latestPoint.y}
            r={4.5}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        </G>
      )}
    </Svg>
  );
}

export function BurndownChart({ days, textAlternative }: BurndownChartProps) {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={textAlternative}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <Plot days={days} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT_DP },
});
