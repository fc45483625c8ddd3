import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { LeaveDialog } from '../../../components/common/ConfirmDialogs';
import { DoubleTapGuard } from '../../../components/common/DoubleTapGuard';
import { Screen } from '../../../components/screen/Screen';
import { createId } from '../../../domain/id';
import { scoreAnswers } from '../../../domain/selfTest';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { saveResult } from '../../../store/slices/testResults';
import type { ScreenProps } from '../../../types/navigation';
import { ResultDetails } from './ResultDetails';

export function NewResultScreen({ navigation, route }: ScreenProps<'NewResult'>): ReactElement {
  const guard = useLeaveGuard(true);
  const [result] = useState(() => scoreAnswers(createId(), route.params.answers, new Date()));

  const footer = (
    <>
      <ButtonPair>
        <Button
          label="Discard"
          variant="tonal"
          isDisabled={guard.isCommitting}
          onPress={() => guard.leaveRoute(navigation.goBack)}
        />
        <Button
          label="Save result"
          isBusy={guard.isCommitting}
          onPress={() =>
            guard.commitAndLeave(saveResult(result), { message: 'Result saved' }, () =>
              navigation.replace('TestHistory'),
            )
          }
        />
      </ButtonPair>
      <DoubleTapGuard />
    </>
  );

  return (
    <Screen header={{ title: 'Your result' }} footer={footer}>
      <ResultDetails result={result} />
      <LeaveDialog
        guard={guard}
        icon="clipboard-check-outline"
        title="Leave without saving?"
        message="This result has not been saved yet."
        stayLabel="Keep going"
        leaveLabel="Leave test"
      />
    </Screen>
  );
}
