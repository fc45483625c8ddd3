import { type ReactElement, useMemo, useRef, useState } from 'react';
import type { FlatList, ListRenderItemInfo } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '../../../components/common/Button';
import { LeaveDialog } from '../../../components/common/ConfirmDialogs';
import { ListScreen } from '../../../components/screen/Screen';
import {
  type Activity,
  createActivity,
  findActivityByName,
  MAX_NOTE_LENGTH,
  validateName,
} from '../../../domain/activities/activity';
import type { ActivityLog } from '../../../domain/activities/activityLog';
import { findById } from '../../../domain/collections';
import { createId } from '../../../domain/id';
import { sortNewestFirst } from '../../../domain/sorting';
import { exceedsLength } from '../../../domain/text';
import { useCommit } from '../../../hooks/useCommit';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useAppSelector } from '../../../store/selectors';
import { deleteActivity, saveActivity } from '../../../store/slices/activities';
import type { ScreenProps } from '../../../types/navigation';
import { ActivityFields } from './ActivityFields';
import { DeleteActivityButton } from './DeleteActivityButton';
import { LogCard, LogsSummary } from './LogCard';

function renderLog({ item }: ListRenderItemInfo<ActivityLog>): ReactElement {
  return <LogCard log={item} />;
}

export function ActivityEditScreen({ route }: ScreenProps<'ActivityEdit'>): ReactElement {
  const isNew = route.params === undefined;
  const commitAction = useCommit();
  const listRef = useRef<FlatList<ActivityLog>>(null);
  const activities = useAppSelector(state => state.activities);
  const allLogs = useAppSelector(state => state.activityLogs);
  const [original] = useState(
    () =>
      findById(activities, route.params?.id) ??
      createActivity(createId(), { name: '', category: 'other', note: '' }, new Date()),
  );
  const [activity, setActivity] = useState(original);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const guard = useLeaveGuard(!shallowEqual(activity, original));

  const logs = useMemo(
    () =>
      sortNewestFirst(
        allLogs.filter(log => log.activityId === original.id),
        log => log.doneAt,
      ),
    [allLogs, original.id],
  );
  const otherActivities = activities.filter(other => other.id !== original.id);
  const nameError = validateName(activity.name, otherActivities);
  const duplicate = nameError ? findActivityByName(otherActivities, activity.name) : undefined;

  function submitForm(message: string, changes?: Partial<Activity>): void {
    setHasSubmitted(true);
    if (nameError || exceedsLength(activity.note, MAX_NOTE_LENGTH)) {
      listRef.current?.scrollToOffset({ offset: 0 });
    } else {
      const action = saveActivity({ ...activity, name: activity.name.trim(), ...changes });
      guard.commitAndLeave(action, { message });
    }
  }

  function restoreDuplicate(archived: Activity): void {
    const action = saveActivity({ ...archived, archived: false });
    // The form closes only when that loses nothing but the duplicate name.
    if (isNew && activity.note === '') {
      guard.commitAndLeave(action, { message: 'Activity restored' });
    } else {
      commitAction(action);
    }
  }

  const listHeader = (
    <>
      <ActivityFields
        values={activity}
        nameError={hasSubmitted || activity.name.trim() !== '' ? nameError : null}
        isReadOnly={guard.isCommitting}
        onChange={changes => setActivity({ ...activity, ...changes })}
      >
        {duplicate?.archived && (
          <Button
            label={`Restore ${duplicate.name}`}
            variant="tonal"
            onPress={() => restoreDuplicate(duplicate)}
          />
        )}
      </ActivityFields>
      {!isNew && (
        <DeleteActivityButton
          activity={original}
          logCount={logs.length}
          onArchive={() => submitForm('Moved to the archive', { archived: true })}
          onDelete={() =>
            guard.commitAndLeave(deleteActivity(original.id), { message: 'Activity deleted' })
          }
        />
      )}
      {!isNew && <LogsSummary logs={logs} />}
    </>
  );

  return (
    <ListScreen
      header={{ title: isNew ? 'New activity' : 'Edit activity' }}
      footer={
        <Button
          label="Save"
          isBusy={guard.isCommitting}
          onPress={() => submitForm('Activity saved')}
        />
      }
      listRef={listRef}
      list={{
        data: logs,
        renderItem: renderLog,
        initialNumToRender: 3,
        ListHeaderComponent: listHeader,
      }}
    >
      <LeaveDialog guard={guard} title="Leave this activity?" />
    </ListScreen>
  );
}
