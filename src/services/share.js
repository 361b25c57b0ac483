import { Share } from 'react-native';

export const share = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
