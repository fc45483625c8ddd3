import type { TonedIcon } from '../../components/common/IconDisc';
import type { Category } from '../../domain/activities/activity';

export const CATEGORY_DETAILS: Record<Category, TonedIcon & { label: string }> = {
  physical: { label: 'Physical', icon: 'walk', tone: 'green' },
  social: { label: 'Social', icon: 'account-heart-outline', tone: 'blue' },
  creative: { label: 'Creative', icon: 'palette-outline', tone: 'violet' },
  rest: { label: 'Rest', icon: 'coffee-outline', tone: 'teal' },
  chores: { label: 'Chores', icon: 'broom', tone: 'gold' },
  other: { label: 'Other', icon: 'star-four-points-outline', tone: 'accent' },
};
