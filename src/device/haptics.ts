import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/services';

export const haptics: Haptics = {
  playSelectionFeedback: () => trigger('selection'),
};
