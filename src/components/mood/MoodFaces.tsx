import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { type Mood, MOOD_LABELS, MOODS } from '../../domain/mood';
import { useAnimation } from '../../hooks/useAnimation';
import { useServices } from '../../services/ServicesContext';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { Touchable } from '../common/Touchable';
import { MOOD_ICONS } from './moodIcons';

const PULSE_SCALE = 1.2;

interface FaceProps {
  mood: Mood;
  /** Undefined makes the face a button instead of a radio. */
  isSelected?: boolean;
  /** Spoken after the mood, because phones do not announce a group's label. */
  groupLabel?: string;
  onPress(mood: Mood): void;
}

function Face({ mood, isSelected, groupLabel, onPress }: FaceProps): ReactElement {
  const { haptics } = useServices();
  const palette = usePalette();
  const { foreground, tint } = palette.tones[MOOD_ICONS[mood].tone];
  const [scale, animateTo] = useAnimation(1);

  function handlePress(): void {
    haptics.playSelectionFeedback();
    scale.setValue(PULSE_SCALE);
    animateTo(1);
    onPress(mood);
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={MOOD_LABELS[mood]}
      aria-checked={isSelected}
      accessibilityHint={groupLabel}
      onPress={handlePress}
      style={styles.face}
    >
      {isSelected && (
        <View style={[styles.selection, { backgroundColor: tint, borderColor: foreground }]} />
      )}
      <Animated.View style={{ transform: [{ scale }] }}>
        <IconDisc {...MOOD_ICONS[mood]} size={44} />
      </Animated.View>
      <AppText
        preset="caption"
        color={isSelected ? foreground : palette.secondaryText}
        style={styles.label}
      >
        {MOOD_LABELS[mood]}
      </AppText>
    </Touchable>
  );
}

export function MoodButtons({ onPress }: Pick<FaceProps, 'onPress'>): ReactElement {
  return (
    <View style={styles.row}>
      {MOODS.map(mood => (
        <Face key={mood} mood={mood} onPress={onPress} />
      ))}
    </View>
  );
}

interface PickerProps {
  /** The accessible name of the group. */
  label: string;
  value: Mood | null;
  onChange(mood: Mood): void;
}

export function MoodPicker({ label, value, onChange }: PickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {MOODS.map(mood => (
        <Face
          key={mood}
          mood={mood}
          isSelected={mood === value}
          groupLabel={label}
          onPress={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginHorizontal: -SPACE.sm,
  },
  face: {
    alignItems: 'center',
    gap: SPACE.xs,
    // Under a fifth, which leaves room for the longest label on a narrow phone.
    minWidth: '18.5%',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  label: { paddingHorizontal: SPACE.xs },
  selection: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADIUS.button },
});
