import { type ReactElement, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '../../../components/common/Button';
import { LeaveDialog } from '../../../components/common/ConfirmDialogs';
import { DeleteButton } from '../../../components/common/DeleteButton';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Sheet } from '../../../components/common/Sheet';
import { ScreenToastOutlet } from '../../../components/common/ToastOutlet';
import { HelpButton } from '../../../components/help/HelpSheet';
import { toLog, toLogValues } from '../../../domain/activities/activityLog';
import { findById } from '../../../domain/collections';
import { createId } from '../../../domain/id';
import { toTimestamp } from '../../../domain/time';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useDatabase } from '../../../store/DatabaseContext';
import { deleteLog, saveLog } from '../../../store/slices/activityLogs';
import type { ScreenProps } from '../../../types/navigation';
import { ActivityPicker } from './ActivityPicker';
import { LogFields } from './LogFields';

export function LogActivitySheet({ navigation, route }: ScreenProps<'LogActivity'>): ReactElement {
  const { activityId, logId } = route.params;
  const { store } = useDatabase();
  const scrollRef = useRef<ScrollView>(null);
  const [original] = useState(() => findById(store.getState().activityLogs, logId));
  const [id] = useState(() => original?.id ?? createId());
  const initialValues = toLogValues(activityId, original);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const guard = useLeaveGuard(!shallowEqual(values, initialValues));
  const title = original ? 'Edit log' : 'Log activity';

  function submitForm(): void {
    setHasSubmitted(true);
    const log = toLog(id, original?.doneAt ?? toTimestamp(new Date()), values);
    if (log) {
      guard.commitAndLeave(saveLog(log), { message: 'Log saved' });
    } else if (values.moodBefore && values.moodAfter) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <View role="dialog" aria-label={title} aria-modal style={layoutStyles.fill}>
      <Sheet
        title={title}
        headerAction={<HelpButton />}
        footer={<Button label="Save" isBusy={guard.isCommitting} onPress={submitForm} />}
        toastOutlet={<ScreenToastOutlet />}
        scrollRef={scrollRef}
        onClose={navigation.goBack}
      >
        <ActivityPicker
          initialId={activityId}
          selectedId={values.activityId}
          onChange={selectedId => setValues({ ...values, activityId: selectedId })}
        />
        <LogFields
          values={values}
          hasSubmitted={hasSubmitted}
          isReadOnly={guard.isCommitting}
          onChange={changes => setValues({ ...values, ...changes })}
        />
        {original && (
          <DeleteButton
            title="Delete this log?"
            message="It will no longer count towards this activity."
            onDelete={() => guard.commitAndLeave(deleteLog(id), { message: 'Log deleted' })}
          />
        )}
      </Sheet>
      <LeaveDialog guard={guard} title="Leave this log?" />
    </View>
  );
}
