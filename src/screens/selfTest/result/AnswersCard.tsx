import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { PHQ9_ANSWERS, PHQ9_CREDIT, PHQ9_PROMPT, PHQ9_QUESTIONS } from '../../../content/phq9';
import { SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/ThemeContext';

export function AnswersCard({ answers }: { answers: readonly number[] }): ReactElement {
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowGroup>
      <Row
        icon="format-list-checks"
        tone="accent"
        title="Your answers"
        subtitle="Useful to show a doctor"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.answers}>
          <AppText preset="label" isSecondary>{`PHQ-9. ${PHQ9_PROMPT}`}</AppText>
          {answers.map((score, index) => (
            <View key={index} accessible style={styles.answer}>
              <AppText>{`${index + 1}. ${PHQ9_QUESTIONS[index]}`}</AppText>
              <AppText
                preset="strong"
                color={palette.accent}
              >{`${PHQ9_ANSWERS[score]} (${score})`}</AppText>
            </View>
          ))}
          <AppText preset="caption" isSecondary>
            {PHQ9_CREDIT}
          </AppText>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SPACE.lg, padding: SPACE.lg },
  answer: { gap: 2 },
});
