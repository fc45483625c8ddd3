import Share from 'react-native-share';
import type { Sharing } from '../services/services';

export const sharing: Sharing = {
  shareText: async message => {
    await Share.open({ message, failOnCancel: false });
  },
  shareJsonFile: async url => {
    await Share.open({ url, type: 'application/json', failOnCancel: false });
  },
};
