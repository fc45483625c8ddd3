import type { ReactElement } from 'react';
import type { Mood } from '../../domain/mood';
import { usePalette } from '../../theme/ThemeContext';
import { Icon } from '../common/Icon';
import { MOOD_ICONS } from './moodIcons';

/** A small face without its disc. */
export function MoodGlyph({ mood }: { mood: Mood }): ReactElement {
  const { icon, tone } = MOOD_ICONS[mood];
  return <Icon name={icon} size={18} color={usePalette().tones[tone].foreground} />;
}
