import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { type ActivitySummary, formatLogCount } from '../../../domain/activities/helpfulness';
import { CATEGORY_DETAILS } from '../categoryDetails';
import { ChangeBadge } from '../ChangeBadge';

interface Props extends ActivitySummary {
  actionLabel: string;
  onAction(): void;
}

export function ActivityRow({
  activity,
  logCount,
  averageChange,
  actionLabel,
  onAction,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { icon, tone, label } = CATEGORY_DETAILS[activity.category];
  return (
    <Row
      icon={icon}
      tone={tone}
      title={activity.name}
      subtitle={`${label} · ${formatLogCount(logCount)}`}
      badge={averageChange !== null && <ChangeBadge change={averageChange} />}
      onPress={() => navigation.navigate('ActivityEdit', { id: activity.id })}
      accessory={
        <Button
          label={actionLabel}
          spokenLabel={`${actionLabel} ${activity.name}`}
          variant="tonal"
          isCompact
          onPress={onAction}
        />
      }
    />
  );
}

function ActivityCard(summary: ActivitySummary): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isFlush testID="activity">
      <ActivityRow
        {...summary}
        actionLabel="Log"
        onAction={() => navigation.navigate('LogActivity', { activityId: summary.activity.id })}
      />
    </Card>
  );
}

export const ActiveActivityCard = memo(ActivityCard);
