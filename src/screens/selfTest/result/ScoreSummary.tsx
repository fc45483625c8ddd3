import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText, Heading } from '../../../components/common/AppText';
import { layoutStyles } from '../../../components/common/layoutStyles';
import {
  BAND_DETAILS,
  BANDS,
  formatBandRange,
  MAX_SCORE,
  type TestResult,
} from '../../../domain/selfTest';
import { SPACE } from '../../../theme/metrics';
import { FIXED_COLORS } from '../../../theme/palette';
import { usePalette } from '../../../theme/ThemeContext';
import { SegmentBar } from '../SegmentBar';

const RING_SIZE = 88;
const RING_CENTER = RING_SIZE / 2;
const RING = { cx: RING_CENTER, cy: RING_CENTER, r: 40, strokeWidth: 8, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function ScoreRing({ score }: { score: number }): ReactElement {
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={usePalette().sunken} />
        {score > 0 && (
          <Circle
            {...RING}
            stroke={FIXED_COLORS.brand}
            strokeLinecap="round"
            strokeDasharray={[(score / MAX_SCORE) * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
          />
        )}
      </Svg>
      <AppText preset="display">{score}</AppText>
    </View>
  );
}

export function ScoreSummary({ result }: { result: TestResult }): ReactElement {
  return (
    <>
      <View style={styles.summary}>
        <ScoreRing score={result.score} />
        <View style={layoutStyles.fill}>
          <Heading preset="title">{BAND_DETAILS[result.band].label}</Heading>
          <AppText preset="caption" isSecondary>
            {`${result.score} of ${MAX_SCORE} · a screening, not a diagnosis`}
          </AppText>
        </View>
      </View>
      <View aria-hidden style={styles.scale}>
        <SegmentBar segments={BANDS.map(band => band === result.band)} />
        <View style={styles.ranges}>
          {BANDS.map(band => (
            <AppText
              key={band}
              preset="caption"
              isSecondary={band !== result.band}
              isCentered
              style={layoutStyles.fill}
            >
              {formatBandRange(band)}
            </AppText>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: RING_SIZE, height: RING_SIZE },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  scale: { gap: SPACE.xs },
  ranges: { flexDirection: 'row', gap: SPACE.xs },
});
