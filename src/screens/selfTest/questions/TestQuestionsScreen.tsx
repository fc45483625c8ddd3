import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { LeaveDialog } from '../../../components/common/ConfirmDialogs';
import { Screen } from '../../../components/screen/Screen';
import { PHQ9_PROMPT, PHQ9_QUESTIONS } from '../../../content/phq9';
import {
  hasSelfHarmAnswer,
  QUESTION_COUNT,
  SELF_HARM_QUESTION_INDEX,
} from '../../../domain/selfTest';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { SPACE } from '../../../theme/metrics';
import type { ScreenProps } from '../../../types/navigation';
import { SegmentBar } from '../SegmentBar';
import { AnswerOptions } from './AnswerOptions';
import { SelfHarmHelp } from './SelfHarmHelp';

/** A longer question takes the smaller preset, so that its answers stay on screen. */
const MAX_DISPLAY_LENGTH = 70;

export function TestQuestionsScreen({ navigation }: ScreenProps<'TestQuestions'>): ReactElement {
  const guard = useLeaveGuard(true);
  const scrollRef = useRef<ScrollView>(null);
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<number[]>([]);
  const question = PHQ9_QUESTIONS[index] ?? '';
  const progressText = `Question ${index + 1} of ${QUESTION_COUNT}`;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [index]);
  useAnnouncement(`${progressText}. ${question}`);

  function selectAnswer(answer: number): void {
    const nextAnswers = [...answers];
    nextAnswers[index] = answer;
    setAnswers(nextAnswers);
  }

  function showNext(): void {
    if (index < QUESTION_COUNT - 1) {
      setIndex(index + 1);
    } else {
      guard.leaveRoute(() => navigation.replace('NewResult', { answers }));
    }
  }

  const footer = (
    <ButtonPair>
      <Button
        label="Back"
        variant="tonal"
        onPress={index === 0 ? navigation.goBack : () => setIndex(index - 1)}
      />
      <Button label="Next" isDisabled={answers[index] === undefined} onPress={showNext} />
    </ButtonPair>
  );

  return (
    <Screen
      header={{ title: 'Self-test', subtitle: progressText }}
      footer={footer}
      scrollRef={scrollRef}
    >
      <View
        accessible
        role="progressbar"
        aria-label="Progress"
        aria-valuemin={0}
        aria-valuemax={QUESTION_COUNT}
        aria-valuenow={index + 1}
      >
        <SegmentBar segments={PHQ9_QUESTIONS.map((_, segmentIndex) => segmentIndex <= index)} />
      </View>
      <View style={styles.question}>
        <AppText isSecondary>{PHQ9_PROMPT}</AppText>
        <Heading preset={question.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>
          {question}
        </Heading>
      </View>
      <AnswerOptions question={question} answer={answers[index]} onChange={selectAnswer} />
      {index === SELF_HARM_QUESTION_INDEX && hasSelfHarmAnswer(answers) && (
        <SelfHarmHelp scrollRef={scrollRef} />
      )}
      <LeaveDialog
        guard={guard}
        icon="clipboard-check-outline"
        title="Leave the test?"
        message="Your answers so far won’t be kept."
        stayLabel="Keep going"
        leaveLabel="Leave test"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACE.md, marginVertical: SPACE.sm },
});
