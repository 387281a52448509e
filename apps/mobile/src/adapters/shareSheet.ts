import type { ShareSheet } from '@hearthfile/device';
import Share from 'react-native-share';

import { toFileUri } from './paths';

export const shareSheet: ShareSheet = {
  async shareFile(path, mime) {
    await Share.open({ url: toFileUri(path), type: mime, failOnCancel: false });
  },
};
