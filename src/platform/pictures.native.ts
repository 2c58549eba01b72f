import { Directory, File, Paths } from 'expo-file-system';
import type { View } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Pictures } from './types';

/** On Android the sharing library can hand out only what is in the cache. */
const folder = () => new Directory(Paths.cache, 'pictures');

export const pictures: Pictures = {
  async capture(view) {
    const captured = await captureRef(view as View, { format: 'png' });
    // iOS gives a bare path.
    const file = new File(captured.startsWith('/') ? `file://${encodeURI(captured)}` : captured);
    const kept = new File(folder(), file.name);
    folder().create({ idempotent: true });
    await file.move(kept);
    return kept.uri;
  },

  async share(urls, message) {
    // Android sends even a list of one as several files, and messengers may then drop the text.
    const files = urls.length === 1 ? { url: urls[0] } : { urls: [...urls] };
    await Share.open({ ...files, message, type: 'image/png', failOnCancel: false });
  },

  removeAll() {
    if (folder().exists) folder().delete();
  },
};
