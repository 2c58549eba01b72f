import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileAt, files, readFrom } from './files.native';
import type { Exchange } from './types';

/** In points. iOS ignores the margins of a page's own style. */
const A4 = { width: 595, height: 842, margins: { top: 40, bottom: 40, left: 40, right: 40 } };

export const exchange: Exchange = {
  share: (name, mimeType) => shareAsync(fileAt(name).uri, { mimeType }),

  async sharePage(html, baseName) {
    const name = `outbox/${baseName}.pdf` as const;
    const { uri } = await printToFileAsync({ html, ...A4 });
    await files.remove(name);
    await new File(uri).move(fileAt(name));
    await exchange.share(name, 'application/pdf');
  },

  printPage: (html) =>
    printAsync({ html, ...A4 }).catch((error: unknown) => {
      // This is how iOS says that the user closed the dialog.
      if (!/did not complete/i.test(String(error))) throw error;
    }),

  async pick() {
    // Any type: mail and chat apps do not keep the one that a file was sent with.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return null;
    return {
      size: file.size,
      // Opened for each read, because Android closes a document's descriptor whenever it collects garbage.
      read: (offset, length) => readFrom(file, offset, length),
      // iOS hands over a copy. Android hands over the user's own file.
      release: () => void (Platform.OS === 'ios' && file.exists && file.delete()),
    };
  },

  async fontAsDataUrl(font) {
    const { localUri } = await Asset.fromModule(font).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri!).base64()}`;
  },
};
