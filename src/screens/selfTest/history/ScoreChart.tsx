import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { ChartPlaceholder } from '../../../components/charts/ChartPlaceholder';
import { PLOT_MARGIN, PlotDots, PlotLine, PlotMarker } from '../../../components/charts/LinePlot';
import { AppText } from '../../../components/common/AppText';
import { layoutStyles } from '../../../components/common/layoutStyles';
import {
  type Band,
  BAND_DETAILS,
  BANDS,
  formatBandRange,
  formatResultCount,
  formatResultDate,
  formatScore,
  MAX_SCORE,
  type TestResult,
} from '../../../domain/selfTest';
import { useMeasuredWidth } from '../../../hooks/useLayout';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { FIXED_COLORS } from '../../../theme/palette';

const POINT_HEIGHT = 7;
const PLOT_HEIGHT = (MAX_SCORE + 1) * POINT_HEIGHT;
const BAND_OPACITY_STEP = 0.055;
const MAX_SPARSE_POINT_COUNT = 60;

function getBandHeight(band: Band): number {
  const { minScore, maxScore } = BAND_DETAILS[band];
  return (maxScore - minScore + 1) * POINT_HEIGHT;
}

function BandAxis(): ReactElement {
  return (
    <View aria-hidden style={styles.column}>
      {BANDS.map(band => (
        <View key={band} style={[styles.bandLabel, { height: getBandHeight(band) }]}>
          <AppText preset="caption" isSecondary>
            {formatBandRange(band)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function BandBackground(): ReactElement {
  return (
    <View style={[styles.column, styles.background]}>
      {BANDS.map((band, index) => (
        <View
          key={band}
          style={[
            styles.band,
            { height: getBandHeight(band), opacity: (index + 1) * BAND_OPACITY_STEP },
          ]}
        />
      ))}
    </View>
  );
}

export function ScoreChart({
  resultsNewestFirst,
}: {
  resultsNewestFirst: readonly TestResult[];
}): ReactElement {
  const [width, measureProps] = useMeasuredWidth();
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
  const isDense = points.length > MAX_SPARSE_POINT_COUNT;
  const summary =
    `Score chart of ${formatResultCount(results.length)}. ` +
    `First, ${formatResultDate(first)}: ${formatScore(first)}. ` +
    `Latest, ${formatResultDate(last)}: ${formatScore(last)}.`;

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <BandAxis />
      <View style={layoutStyles.fill} {...measureProps}>
        <BandBackground />
        {width > 0 && (
          <Svg width={width} height={PLOT_HEIGHT + 2 * PLOT_MARGIN} style={styles.plot}>
            <PlotLine points={points} isThin={isDense} />
            <PlotDots points={points} radius={isDense ? 1.5 : 3.5} />
            <PlotMarker point={points.at(-1)} />
          </Svg>
        )}
        <AxisLabels labels={[first, last].map(formatResultDate)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  column: { flexDirection: 'column-reverse' },
  bandLabel: { alignItems: 'flex-end', justifyContent: 'center' },
  background: { borderRadius: RADIUS.field, overflow: 'hidden' },
  band: { backgroundColor: FIXED_COLORS.brand },
  plot: { position: 'absolute', top: -PLOT_MARGIN },
});
