import { shareOrDownload } from './exchange.web';
import { loadedFaces } from './font.web';
import type { Pictures } from './types';

/** In pixels: sharp on a phone, and small enough for a messenger to leave alone. */
const WIDTH = 1080;

export const pictures: Pictures = {
  async capture(view) {
    const { default: html2canvas } = await import('html2canvas-pro');
    const element = view as HTMLElement;
    const canvas = await html2canvas(element, {
      scale: WIDTH / element.offsetWidth,
      logging: false,
      // It measures the text in a copy of the document, which lacks the fonts that no style sheet names.
      onclone: ({ fonts }) => loadedFaces.forEach((face) => fonts.add(face)),
    });
    return canvas.toDataURL();
  },

  async share(urls, text) {
    const fileOf = async (url: string, index: number) =>
      new File([await (await fetch(url)).blob()], `hifz-page-${index + 1}.png`, { type: 'image/png' });
    await shareOrDownload(await Promise.all(urls.map(fileOf)), text);
  },

  // A picture is its own address here, so none is stored.
  removeAll() {},
};
