import { createHash } from 'node:crypto';
import { download } from '../server/upstream';

/** One file of a public repository, at one commit. */
export interface Source {
  /** `owner/repository/commit/path`, as raw.githubusercontent.com serves it. */
  path: string;
  sha256: string;
}

const DIGITAL_KHATT = 'DigitalKhatt/digitalkhatt-js/78372d7a1e211bbab677cc0304384f278f508657/apps/site-angular/src';
const WAQAR = 'Waqar144/quran_memorization_helper/abd702d854da0d936d25bde52a6d0ebdae06f213/lib/quran_data';
const DATA_QURAN = 'hablullah/data-quran/a045c2317cdb77a26938ecfd984ef90446c6f50d/ayah-translation';

export const SOURCES = {
  indoPak15: {
    path: `${DIGITAL_KHATT}/app/services/quran_text_indopak_15.ts`,
    sha256: '35310a914f08379e370592d5d28ecae6224bba570cda1e97bab093d23f4cd3df',
  },
  madinah1405: {
    path: `${DIGITAL_KHATT}/app/services/quran_text_old_madinah.ts`,
    sha256: '08972d48c6c250fda4ce9c58a2f23be52c17b0cf097ac093a040e3c392b79f07',
  },
  // The font's other build has CFF2 outlines. This one has TrueType's, which every phone can draw.
  indoPakFont: {
    path: `${DIGITAL_KHATT}/assets/fonts/coretext/DigitalKhattIndoPak.ttf`,
    sha256: '0e435ecd7e271ed5b2cf6b36ad60f945606d2c4649bc3f13048a75bfd6b40959',
  },
  indoPakText: {
    path: `${WAQAR}/text_indopak.dart`,
    sha256: '3ced376e8b477f3004aa9ceefe6ef4c56aa5e8fb7f4d0a338af94462b6f9ce0d',
  },
  indoPak16: {
    path: `${WAQAR}/sixteen_line_indopak_layout.dart`,
    sha256: 'e0be3dee87b48e1a11b2d594415205fb188eca6b7da9613b3839cb08d0283fd9',
  },
  indoPak13: {
    path: `${WAQAR}/thirteen_line_indopak_layout.dart`,
    sha256: '07dc0f8c7b4e4bf1f7c80f5e5393113f42ff229e21e2f708068111f08a74b13f',
  },
  english: {
    path: `${DATA_QURAN}/en-rwwad-quranenc.md`,
    sha256: '7b4c0c1ae7dbb05237c26e7b996efbdd4be21d86ee63ebf8972c78001f45d3fc',
  },
  urdu: {
    path: `${DATA_QURAN}/ur-junagarhi-tanzil.md`,
    sha256: 'e23d7a4a9e80667a40b715215d4d09840ec0e1ff75765e052e70c98c81f56798',
  },
  indonesian: {
    path: `${DATA_QURAN}/id-affairs-quranenc.md`,
    sha256: '5f662c960578b394d68a297aafafd1249d96bd243271e59c5e384ca4fc28dfcb',
  },
  digitalKhattLicence: {
    path: 'DigitalKhatt/digitalkhatt-js/78372d7a1e211bbab677cc0304384f278f508657/LICENSE',
    sha256: '95af848f9e3c9a77b8978437d8620e53cfbe69c9b0ed625540f04c741baca719',
  },
  indoPakFontLicence: {
    path: 'DigitalKhatt/indopakfont/0eb587e040da5286880e158a39d6f204f852ef33/LICENSE',
    sha256: 'ff67505eec96c53cd1cde513cbf9925314ed98bdf8d5bbdde35c9795f6360eba',
  },
  waqarLicence: {
    path: 'Waqar144/quran_memorization_helper/abd702d854da0d936d25bde52a6d0ebdae06f213/LICENSE',
    sha256: '14e7643c6c1cc79d3ed63dfd65905159ceefeb554267fd4070fee8fb88678915',
  },
} satisfies Record<string, Source>;

export const sha256Of = (content: Uint8Array | string): string => createHash('sha256').update(content).digest('hex');

export async function fetchSource(upstream: string, { path, sha256 }: Source): Promise<Buffer> {
  const url = upstream.replace(/\/*$/, '/') + path;
  const { bytes } = await download(url);
  if (sha256Of(bytes) !== sha256) throw new Error(`${url} has changed: its SHA-256 is no longer ${sha256}.`);
  return bytes;
}
