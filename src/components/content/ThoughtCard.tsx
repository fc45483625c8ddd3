import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { THOUGHTS } from '../../content/thoughtList';
import { getThoughtForDay } from '../../domain/content/thought';
import { useToday } from '../../hooks/useClock';
import { RADIUS, SPACE } from '../../theme/metrics';
import { FIXED_COLORS } from '../../theme/palette';
import { AppText } from '../common/AppText';
import { GradientView } from '../common/Brand';
import { Button } from '../common/Button';

interface Props {
  caption?: string;
  isLarge?: boolean;
}

export function ThoughtCard({ caption = 'Thought of the day', isLarge }: Props): ReactElement {
  const navigation = useNavigation();
  const thought = getThoughtForDay(THOUGHTS, useToday());
  return (
    <GradientView
      watermarkSize={isLarge ? 260 : 160}
      style={[styles.card, isLarge && styles.large]}
    >
      <AppText preset="caption" color={FIXED_COLORS.onGradient}>
        {caption}
      </AppText>
      <AppText
        testID="thought-text"
        preset={isLarge ? 'display' : 'title'}
        color={FIXED_COLORS.onGradient}
      >
        {thought.text}
      </AppText>
      <Button
        label="Reflect"
        icon="pencil-outline"
        variant="onGradient"
        isCompact
        onPress={() => navigation.navigate('DiaryEdit', { thoughtId: thought.id })}
        style={styles.button}
      />
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  large: { gap: SPACE.xl, minHeight: 300, padding: SPACE.xxl, borderRadius: RADIUS.dialog },
  button: { alignSelf: 'flex-start', paddingHorizontal: SPACE.lg },
});
