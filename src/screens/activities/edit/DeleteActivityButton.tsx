import type { ReactElement } from 'react';
import { DeleteButton } from '../../../components/common/DeleteButton';
import type { Activity } from '../../../domain/activities/activity';
import { formatCount } from '../../../domain/numbers';

interface Props {
  activity: Activity;
  logCount: number;
  onArchive(): void;
  onDelete(): void;
}

export function DeleteActivityButton({
  activity,
  logCount,
  onArchive,
  onDelete,
}: Props): ReactElement {
  const title = 'Delete this activity?';
  if (logCount === 0) {
    return (
      <DeleteButton
        title={title}
        message="It will be removed from your list."
        onDelete={onDelete}
      />
    );
  }
  const advice = activity.archived
    ? 'This cannot be undone.'
    : 'Archiving takes it off your list and keeps its history.';
  return (
    <DeleteButton
      title={title}
      message={`It has ${formatCount(logCount, 'log')}. ${advice}`}
      alternative={activity.archived ? undefined : { label: 'Archive', onPress: onArchive }}
      deleteLabel="Delete with logs"
      onDelete={onDelete}
    />
  );
}
