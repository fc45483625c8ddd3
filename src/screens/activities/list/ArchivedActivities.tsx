import { type ReactElement, useState } from 'react';
import { RowGroup } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import type { ActivitySummary } from '../../../domain/activities/helpfulness';
import { formatCount } from '../../../domain/numbers';
import { useCommit } from '../../../hooks/useCommit';
import { saveActivity } from '../../../store/slices/activities';
import { ActivityRow } from './ActivityRow';

export function ArchivedActivities({
  summaries,
}: {
  summaries: readonly ActivitySummary[];
}): ReactElement | null {
  const commitAction = useCommit();
  const [isExpanded, setIsExpanded] = useState(false);
  if (summaries.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon="archive-outline"
        tone="neutral"
        title="Archived"
        subtitle={formatCount(summaries.length, 'activity', 'activities')}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        summaries.map(summary => (
          <ActivityRow
            key={summary.activity.id}
            {...summary}
            actionLabel="Restore"
            onAction={() => commitAction(saveActivity({ ...summary.activity, archived: false }))}
          />
        ))}
    </RowGroup>
  );
}
