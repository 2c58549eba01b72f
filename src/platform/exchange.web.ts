import type { Exchange, PickedFile } from './types';
import { openFile } from './workers/private-files';
import { handOverSharedFiles } from './workers/shared-files';

function download(file: File): void {
  // The address is not revoked: a large download goes on reading from it, and it holds no copy of the file.
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name }).click();
}

/** Browsers share only some types of file, and only just after a tap. The rest are saved to Downloads. */
export async function shareOrDownload(files: File[], text?: string): Promise<void> {
  if (!navigator.canShare?.({ files })) return files.forEach(download);
  await navigator.share({ files, text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') files.forEach(download);
  });
}

const picked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  release: () => undefined,
});

/** Of any type: an iPhone would not count WhatsApp's files as audio. */
const chooseFiles = ({ multiple }: { multiple: boolean }) =>
  new Promise<PickedFile[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
    input.oncancel = input.onchange = () => resolve([...(input.files ?? [])].map(picked));
    input.click();
  });

export const exchange: Exchange = {
  async share(name, type) {
    const file = await openFile(name);
    await shareOrDownload([new File([file], file.name, { type })]);
  },

  sharePage: (html, baseName) => shareOrDownload([new File([html], `${baseName}.html`, { type: 'text/html' })]),

  async printPage(html) {
    document.getElementById('printed-page')?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: 'printed-page', srcdoc: html, inert: true });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },

  pick: async () => (await chooseFiles({ multiple: false }))[0] ?? null,

  pickSeveral: () => chooseFiles({ multiple: true }),

  onReceived(keep, onFailure) {
    const subscription = new AbortController();
    function onDrag(event: DragEvent) {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Or the browser would leave the app and open the file.
      event.preventDefault();
      if (event.type === 'drop') keep([...event.dataTransfer.files].map(picked)).catch(onFailure);
    }
    for (const type of ['dragover', 'drop'] as const) addEventListener(type, onDrag, { signal: subscription.signal });
    handOverSharedFiles((files) => keep(files.map(picked))).catch(onFailure);
    return () => subscription.abort();
  },

  async fontAsDataUrl(font) {
    const bytes = await (await fetch(String(font))).arrayBuffer();
    const reader = new FileReader();
    return new Promise((resolve, reject) => {
      reader.onload = () => resolve(reader.result as string);
      reader.onerror = () => reject(reader.error!);
      reader.readAsDataURL(new Blob([bytes], { type: 'font/ttf' }));
    });
  },
};
