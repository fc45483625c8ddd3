import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, getDirectionStyle } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Figures } from '../../../components/common/Figures';
import { Row } from '../../../components/common/Row';
import { MOOD_ICONS } from '../../../components/mood/moodIcons';
import type { ActivityLog } from '../../../domain/activities/activityLog';
import { computeAverageChange, getMoodChange } from '../../../domain/activities/helpfulness';
import { formatClockTime, formatDay } from '../../../domain/dateFormat';
import { MOOD_LABELS } from '../../../domain/mood';
import { formatChange, formatInteger } from '../../../domain/numbers';
import { getClockTime, getDayKey } from '../../../domain/time';
import { useIs24HourClock } from '../../../hooks/useClock';
import { SPACE } from '../../../theme/metrics';
import { ChangeBadge } from '../ChangeBadge';

export function LogsSummary({ logs }: { logs: readonly ActivityLog[] }): ReactElement {
  const averageChange = computeAverageChange(logs);
  return (
    <Card title="Logs">
      {averageChange === null ? (
        <AppText isSecondary>Each time you log this activity, it will appear here.</AppText>
      ) : (
        <Figures
          figures={[
            {
              value: formatInteger(logs.length),
              label: logs.length === 1 ? 'time done' : 'times done',
            },
            { value: formatChange(averageChange), label: 'average mood change' },
          ]}
        />
      )}
    </Card>
  );
}

function LogListItem({ log }: { log: ActivityLog }): ReactElement {
  const navigation = useNavigation();
  const details = [
    formatDay(getDayKey(log.doneAt), 'dayMonthYear'),
    formatClockTime(getClockTime(log.doneAt), useIs24HourClock()),
    ...(log.durationMin === null ? [] : [`${log.durationMin} min`]),
  ];
  const note = log.note.trim();
  return (
    <Card isFlush testID="activity-log">
      <Row
        {...MOOD_ICONS[log.moodAfter]}
        title={`${MOOD_LABELS[log.moodBefore]} to ${MOOD_LABELS[log.moodAfter]}`}
        subtitle={details.join(' · ')}
        badge={<ChangeBadge change={getMoodChange(log)} />}
        onPress={() =>
          navigation.navigate('LogActivity', { activityId: log.activityId, logId: log.id })
        }
      />
      {note !== '' && (
        <AppText numberOfLines={3} style={[styles.note, getDirectionStyle(note)]}>
          {note}
        </AppText>
      )}
    </Card>
  );
}

export const LogCard = memo(LogListItem);

const styles = StyleSheet.create({
  note: { marginHorizontal: SPACE.lg, marginTop: -SPACE.xs, marginBottom: SPACE.lg },
});
