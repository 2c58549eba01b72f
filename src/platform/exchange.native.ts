import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads, shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { device } from './device.native';
import { fileAt, files, readFrom } from './files.native';
import type { Exchange, PickedFile } from './types';

/** In points. iOS ignores the margins of a page's own style. */
const A4 = { width: 595, height: 842, margins: { top: 40, bottom: 40, left: 40, right: 40 } };
/** Mail and chat apps do not keep the type that a file was sent with. */
const ANY_TYPE = '*/*';

const serially = pLimit(1);

const picked = (file: File): PickedFile => ({
  // On Android the last part of a document's address can be its whole path.
  name: file.name.replace(/^.*[/:]/, ''),
  size: file.size,
  // Opened for each read, because Android closes a document's descriptor whenever it collects garbage.
  read: (offset, length) => readFrom(file, offset, length),
  // iOS hands over a copy. Android hands over the user's own file.
  release: () => void (Platform.OS === 'ios' && file.exists && file.delete()),
});

async function handOverShared(keep: (files: PickedFile[]) => Promise<void>): Promise<void> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  // To resolve a shared link, the library would fetch it.
  if (payloads.every(({ shareType }) => shareType !== 'url' && shareType !== 'text')) {
    const copies = await getResolvedSharedPayloadsAsync();
    await keep(copies.flatMap(({ contentUri }) => (contentUri ? picked(new File(contentUri)) : [])));
  }
  // Unless more have been shared meanwhile, which the next turn takes.
  if (JSON.stringify(getSharedPayloads()) === JSON.stringify(payloads)) clearSharedPayloads();
}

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
    const { result } = await File.pickFileAsync({ mimeTypes: ANY_TYPE });
    return result && picked(result);
  },

  async pickSeveral() {
    const { result } = await File.pickFileAsync({ mimeTypes: ANY_TYPE, multipleFiles: true });
    return (result ?? []).map(picked);
  },

  onReceived(keep, onFailure) {
    const look = () => void serially(() => handOverShared(keep)).catch(onFailure);
    look();
    return device.onForeground(look);
  },

  async fontAsDataUrl(font) {
    const { localUri } = await Asset.fromModule(font).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri!).base64()}`;
  },
};
