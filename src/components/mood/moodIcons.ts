import type { Mood } from '../../domain/mood';
import type { TonedIcon } from '../common/IconDisc';

export const MOOD_ICONS: Record<Mood, TonedIcon> = {
  1: { icon: 'emoticon-cry-outline', tone: 'violet' },
  2: { icon: 'emoticon-sad-outline', tone: 'blue' },
  3: { icon: 'emoticon-neutral-outline', tone: 'teal' },
  4: { icon: 'emoticon-happy-outline', tone: 'green' },
  5: { icon: 'emoticon-excited-outline', tone: 'gold' },
};
