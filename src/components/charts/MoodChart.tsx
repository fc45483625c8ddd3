import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatDay } from '../../domain/dateFormat';
import {
  computeMovingAverages,
  MIN_CHART_POINT_COUNT,
  type MoodPeriod,
  YEAR_DAY_COUNT,
} from '../../domain/diary/trends';
import { MOODS } from '../../domain/mood';
import { formatAverage, formatCount } from '../../domain/numbers';
import { type DayKey, shiftDay } from '../../domain/time';
import { useToday } from '../../hooks/useClock';
import { useMeasuredWidth } from '../../hooks/useLayout';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { layoutStyles } from '../common/layoutStyles';
import { MoodGlyph } from '../mood/MoodGlyph';
import { AxisLabels } from './AxisLabels';
import { ChartPlaceholder } from './ChartPlaceholder';
import { PLOT_MARGIN, PlotDots, PlotLine, PlotMarker, type PlotPoint } from './LinePlot';

interface Props {
  period: MoodPeriod;
  height: number;
  /** Omits the axes and the grid. */
  isSparkline?: boolean;
  /** Draws the line through a moving average, with the daily averages as faint dots. */
  isSmoothed?: boolean;
  selectedDay?: DayKey;
  /** Rendered over the plot area. */
  overlay?: ReactNode;
}

const MIN_SPARSE_DAY_WIDTH = 6;

function formatSpokenSummary({ firstDay, lastDay, loggedDays, average }: MoodPeriod): string {
  const averages = loggedDays.map(day => day.average);
  return [
    `Mood chart from ${formatDay(firstDay, 'dayMonthYear')} to ${formatDay(lastDay, 'dayMonthYear')}.`,
    `${formatCount(loggedDays.length, 'day')} logged, average ${formatAverage(average ?? 0)} out of 5.`,
    `Lowest ${formatAverage(Math.min(...averages))}, highest ${formatAverage(Math.max(...averages))},`,
    `latest ${formatAverage(averages.at(-1) ?? 0)}.`,
  ].join(' ');
}

function listAxisLabels({ firstDay, lastDay, days }: MoodPeriod, today: DayKey): string[] {
  const middleDay = shiftDay(firstDay, Math.floor((days.length - 1) / 2));
  const style = days.length === YEAR_DAY_COUNT ? 'monthYearShort' : 'dayMonth';
  return [firstDay, middleDay, lastDay].map(day =>
    day === today ? 'Today' : formatDay(day, style),
  );
}

export function MoodChart({
  period,
  height,
  isSparkline = false,
  isSmoothed = false,
  selectedDay,
  overlay,
}: Props): ReactElement {
  const palette = usePalette();
  const today = useToday();
  const [width, measureProps] = useMeasuredWidth();
  const { days, loggedDays } = period;
  // Memoised, because dragging along the chart renders it once for each selected day.
  const movingAverages = useMemo(
    () => (isSmoothed ? computeMovingAverages(days) : null),
    [isSmoothed, days],
  );
  if (loggedDays.length < MIN_CHART_POINT_COUNT) {
    return <ChartPlaceholder />;
  }

  const dayWidth = (width - 2 * PLOT_MARGIN) / (days.length - 1);
  const isDense = dayWidth < MIN_SPARSE_DAY_WIDTH;
  const toY = (mood: number): number => PLOT_MARGIN + ((5 - mood) / 4) * (height - 2 * PLOT_MARGIN);
  const toPoint = (mood: number | null, index: number): PlotPoint => ({
    x: PLOT_MARGIN + index * dayWidth,
    y: mood === null ? null : toY(mood),
  });
  const dayPoints = days.map((day, index) => toPoint(day.average, index));
  const linePoints = movingAverages?.map(toPoint) ?? dayPoints;
  const markedDay = selectedDay ?? loggedDays.at(-1)?.day;
  const markedPoint = dayPoints[days.findIndex(({ day }) => day === markedDay)];

  return (
    <View style={styles.chart}>
      {!isSparkline && (
        <View style={[styles.moodAxis, { height }]}>
          {MOODS.map(mood => (
            <MoodGlyph key={mood} mood={mood} />
          ))}
        </View>
      )}
      <View style={layoutStyles.fill} {...measureProps}>
        <View accessible role="img" aria-label={formatSpokenSummary(period)} style={{ height }}>
          {width > 0 && (
            <Svg width={width} height={height}>
              {!isSparkline &&
                MOODS.map(mood => (
                  <Line
                    key={mood}
                    x1={0}
                    x2={width}
                    y1={toY(mood)}
                    y2={toY(mood)}
                    stroke={palette.hairline}
                  />
                ))}
              {selectedDay && markedPoint && (
                <Line
                  x1={markedPoint.x}
                  x2={markedPoint.x}
                  y1={0}
                  y2={height}
                  stroke={palette.outline}
                  strokeDasharray="3 3"
                />
              )}
              <PlotLine points={linePoints} isThin={isDense && !isSmoothed} />
              <PlotDots
                points={dayPoints}
                radius={isDense ? 1.5 : 3}
                opacity={isSmoothed ? 0.3 : 1}
              />
              <PlotMarker point={markedPoint} />
            </Svg>
          )}
        </View>
        {!isSparkline && <AxisLabels labels={listAxisLabels(period, today)} />}
        {overlay}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACE.sm },
  moodAxis: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
});
