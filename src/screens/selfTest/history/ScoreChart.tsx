import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { ChartPlaceholder } from '../../../components/charts/ChartPlaceholder';
import { PLOT_MARGIN, PlotDots, PlotLine, PlotMarker } from '../../../components/charts/LinePlot';
import { AppText } from '../../../components/common/AppText';
import { formatDay } from '../../../domain/dateFormat';
import {
  BAND_DETAILS,
  BANDS,
  formatResultCount,
  formatScore,
  MAX_SCORE,
  type TestResult,
} from '../../../domain/selfTest';
import { getDayKey } from '../../../domain/time';
import { useMeasuredWidth } from '../../../hooks/useLayout';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { FIXED_COLORS } from '../../../theme/palette';

const POINT_HEIGHT = 7;
const PLOT_HEIGHT = (MAX_SCORE + 1) * POINT_HEIGHT;
const BAND_OPACITY_STEP = 0.04;

function formatResultDate(result: TestResult): string {
  return formatDay(getDayKey(result.takenAt), 'dayMonthYear');
}

function Bands(): ReactElement {
  return (
    <View aria-hidden style={styles.bands}>
      {BANDS.map((band, index) => {
        const { label, minScore, maxScore } = BAND_DETAILS[band];
        return (
          <View
            key={band}
            style={[styles.band, { height: (maxScore - minScore + 1) * POINT_HEIGHT }]}
          >
            <View style={[styles.bandFill, { opacity: (index + 1) * BAND_OPACITY_STEP }]} />
            <AppText
              preset="caption"
              isSecondary
              numberOfLines={1}
            >{`${minScore}–${maxScore} ${label}`}</AppText>
          </View>
        );
      })}
    </View>
  );
}

export function ScoreChart({
  resultsNewestFirst,
}: {
  resultsNewestFirst: readonly TestResult[];
}): ReactElement {
  const [width, handleLayout] = useMeasuredWidth();
  const results = [...resultsNewestFirst].reverse();
  const [first] = results;
  const last = results.at(-1);
  if (!first || !last || first === last) {
    return <ChartPlaceholder />;
  }

  const startMs = Date.parse(first.takenAt);
  const spanMs = Math.max(Date.parse(last.takenAt) - startMs, 1);
  const points = results.map(({ takenAt, score }) => ({
    x: PLOT_MARGIN + ((Date.parse(takenAt) - startMs) / spanMs) * (width - 2 * PLOT_MARGIN),
    y: PLOT_MARGIN + PLOT_HEIGHT - (score + 0.5) * POINT_HEIGHT,
  }));
  const summary =
    `Score chart of ${formatResultCount(results.length)}. ` +
    `First, ${formatResultDate(first)}: ${formatScore(first)}. ` +
    `Latest, ${formatResultDate(last)}: ${formatScore(last)}.`;

  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout}>
      <Bands />
      {width > 0 && (
        <Svg width={width} height={PLOT_HEIGHT + 2 * PLOT_MARGIN} style={styles.plot}>
          <PlotLine points={points} />
          <PlotDots points={points} radius={points.length > 60 ? 1.5 : 3.5} />
          <PlotMarker point={points.at(-1)} />
        </Svg>
      )}
      <AxisLabels labels={[first, last].map(formatResultDate)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { flexDirection: 'column-reverse', borderRadius: RADIUS.field, overflow: 'hidden' },
  band: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
  bandFill: { position: 'absolute', inset: 0, marginTop: 1, backgroundColor: FIXED_COLORS.brand },
  plot: { position: 'absolute', top: -PLOT_MARGIN },
});
