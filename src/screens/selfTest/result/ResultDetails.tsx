import type { ReactElement } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { HelpBlock } from '../../../components/help/HelpBlock';
import { describeScoreChange, getResultGuidance } from '../../../content/resultGuidance';
import { formatDayInContext } from '../../../domain/dateFormat';
import { findPreviousResult, needsHelpCard, type TestResult } from '../../../domain/selfTest';
import { getDayKey } from '../../../domain/time';
import { useToday } from '../../../hooks/useClock';
import { selectResultsNewestFirst, useAppSelector } from '../../../store/selectors';
import { AnswersCard } from './AnswersCard';
import { ScoreSummary } from './ScoreSummary';

function ChangeCard({ result }: { result: TestResult }): ReactElement | null {
  const today = useToday();
  const previous = findPreviousResult(useAppSelector(selectResultsNewestFirst), result);
  if (!previous) {
    return null;
  }
  const previousDate = formatDayInContext(getDayKey(previous.takenAt), 'dayMonthLong', today);
  const { comparison, meaning } = describeScoreChange(result, previous);
  return (
    <Card isFlush>
      <Row
        icon="chart-timeline-variant"
        tone="blue"
        title={`${comparison} on ${previousDate}`}
        subtitle={meaning}
      />
    </Card>
  );
}

export function ResultDetails({ result }: { result: TestResult }): ReactElement {
  const { explanation, nextStep } = getResultGuidance(result);
  return (
    <>
      {needsHelpCard(result) && <HelpBlock />}
      <Card>
        <ScoreSummary result={result} />
        <AppText>{explanation}</AppText>
      </Card>
      <Card title="A next step">
        <AppText>{nextStep}</AppText>
      </Card>
      <ChangeCard result={result} />
      <AnswersCard answers={result.answers} />
    </>
  );
}
