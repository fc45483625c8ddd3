import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Touchable } from '../../../components/common/Touchable';
import { PHQ9_ANSWERS } from '../../../content/phq9';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { createStylesHook, usePalette } from '../../../theme/ThemeContext';

interface Props {
  question: string;
  answer: number | undefined;
  onChange(answer: number): void;
}

export function AnswerOptions({ question, answer, onChange }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={question} style={layoutStyles.stack}>
      {PHQ9_ANSWERS.map((label, score) => {
        const isSelected = score === answer;
        return (
          <Card key={label} isFlush>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(score)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={24}
                color={isSelected ? palette.accent : undefined}
              />
              <AppText preset="strong" style={layoutStyles.fill}>
                {label}
              </AppText>
            </Touchable>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.tones.accent.tint },
}));
