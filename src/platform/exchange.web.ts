import type { Exchange } from './types';
import { openFile } from './workers/private-files';

function download(file: File): void {
  // The address is not revoked: a large download goes on reading from it, and it holds no copy of the file.
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name }).click();
}

/** Browsers share only some types of file, and only just after a tap. The rest are saved to Downloads. */
async function shareOrDownload(file: File): Promise<void> {
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') download(file);
  });
}

export const exchange: Exchange = {
  async share(name, type) {
    const file = await openFile(name);
    await shareOrDownload(new File([file], file.name, { type }));
  },

  sharePage: (html, baseName) => shareOrDownload(new File([html], `${baseName}.html`, { type: 'text/html' })),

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

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        if (!file) return resolve(null);
        resolve({
          size: file.size,
          read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
          release: () => undefined,
        });
      };
      input.click();
    }),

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
