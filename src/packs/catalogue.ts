// Every pack that is offered. The app lists what the manifest holds, so a new pack needs only an entry here.
import type { PackEntry, Wording } from '../media';
import type { TranslationHead } from '../media/pack-file';
import { MADINAH_STYLE, type PrintStyle } from '../quran';
import { mushafFiles } from './mushaf-pack';
import { readDartLayout, readDigitalKhatt } from './printed-pages';
import { SOURCES, type Source } from './sources';
import { translationFiles } from './translation-pack';
import type { PackFiles } from './zip';

export interface Recipe extends Pick<PackEntry, 'id' | 'kind' | 'version' | 'name' | 'detail' | 'credit' | 'terms'> {
  /** Licences whose terms ask to travel with each copy. */
  licences: Source[];
  build(read: (source: Source) => Promise<Buffer>): Promise<PackFiles>;
}

/** Raise it whenever a pack's bytes change, so that folders which hold the old packs build them again. */
const version = '1';

const INDOPAK_FONT_CREDIT = 'Font: DigitalKhatt IndoPak, © Amine Anane and Tarteel Inc.';

const indoPakStyle = (linesAPage: number, lineEm: number, openingLineEm: number): PrintStyle => ({
  linesAPage,
  lineEm,
  lineHeightEm: 1.85,
  openingLineEm,
  spaceEm: 0.2,
  ruled: true,
  parts: 'para',
});

const indoPak15: Recipe = {
  id: 'indopak-15',
  kind: 'mushaf',
  version,
  name: { en: 'IndoPak, 15 lines', ar: 'الباكستاني، ١٥ سطرًا', ur: 'پاک و ہند، ۱۵ سطری', id: 'IndoPak, 15 baris' },
  detail: { en: '610 pages', ar: '٦١٠ صفحات', ur: '۶۱۰ صفحات', id: '610 halaman' },
  credit: `Text and layout: DigitalKhatt. ${INDOPAK_FONT_CREDIT}`,
  terms: {
    en: 'MIT licence. The font is under the SIL Open Font License.',
    ar: 'رخصة MIT. والخط برخصة SIL للخطوط المفتوحة.',
    ur: 'لائسنس MIT ہے۔ فونٹ SIL اوپن فونٹ لائسنس کے تحت ہے۔',
    id: 'Lisensi MIT. Fonnya berlisensi SIL Open Font License.',
  },
  licences: [SOURCES.digitalKhattLicence, SOURCES.indoPakFontLicence],
  async build(read) {
    const [text, font] = await Promise.all([read(SOURCES.indoPak15), read(SOURCES.indoPakFont)]);
    return mushafFiles({ id: this.id, style: indoPakStyle(15, 16.8, 12), pages: readDigitalKhatt(`${text}`), font });
  },
};

function indoPakFromDart(about: Pick<Recipe, 'id' | 'name' | 'detail'>, source: Source, style: PrintStyle): Recipe {
  return {
    ...about,
    kind: 'mushaf',
    version,
    credit: `Text and layout: Waqar Ahmed, after Tarteel’s Quranic Universal Library. ${INDOPAK_FONT_CREDIT}`,
    terms: {
      en: `${indoPak15.terms.en} The library’s own terms for the layout are unconfirmed.`,
      ar: `${indoPak15.terms.ar} ولم نتحقق من شروط المكتبة لتوزيع الأسطر.`,
      ur: `${indoPak15.terms.ur} سطروں کی ترتیب کے لیے لائبریری کی اپنی شرائط کی تصدیق نہیں ہوئی۔`,
      id: `${indoPak15.terms.id} Ketentuan pustaka itu untuk tata letaknya belum dipastikan.`,
    },
    licences: [SOURCES.waqarLicence, SOURCES.indoPakFontLicence],
    async build(read) {
      const [layout, text, font] = await Promise.all([
        read(source),
        read(SOURCES.indoPakText),
        read(SOURCES.indoPakFont),
      ]);
      return mushafFiles({ id: about.id, style, pages: readDartLayout(`${layout}`, `${text}`), font });
    },
  };
}

const indoPak16 = indoPakFromDart(
  {
    id: 'indopak-16',
    name: { en: 'IndoPak, 16 lines', ar: 'الباكستاني، ١٦ سطرًا', ur: 'پاک و ہند، ۱۶ سطری', id: 'IndoPak, 16 baris' },
    detail: { en: '548 pages', ar: '٥٤٨ صفحة', ur: '۵۴۸ صفحات', id: '548 halaman' },
  },
  SOURCES.indoPak16,
  indoPakStyle(16, 17.4, 12.5),
);

const indoPak13 = indoPakFromDart(
  {
    id: 'indopak-13',
    name: { en: 'IndoPak, 13 lines', ar: 'الباكستاني، ١٣ سطرًا', ur: 'پاک و ہند، ۱۳ سطری', id: 'IndoPak, 13 baris' },
    detail: { en: '847 pages', ar: '٨٤٧ صفحة', ur: '۸۴۷ صفحات', id: '847 halaman' },
  },
  SOURCES.indoPak13,
  indoPakStyle(13, 14.4, 12),
);

const madinah1405: Recipe = {
  id: 'madinah-1405',
  kind: 'mushaf',
  version: '2',
  name: { en: 'Madinah, 1405 H', ar: 'مصحف المدينة، ١٤٠٥ هـ', ur: 'مصحفِ مدینہ، ۱۴۰۵ھ', id: 'Madinah, 1405 H' },
  detail: {
    en: 'The older print, 604 pages',
    ar: 'الطبعة القديمة، ٦٠٤ صفحات',
    ur: 'پرانی طباعت، ۶۰۴ صفحات',
    id: 'Cetakan lama, 604 halaman',
  },
  credit: 'Layout: DigitalKhatt. Text and font: King Fahd Glorious Quran Printing Complex.',
  terms: {
    en: 'The layout is under the MIT licence.',
    ar: 'توزيع الأسطر برخصة MIT.',
    ur: 'سطروں کی ترتیب MIT لائسنس کے تحت ہے۔',
    id: 'Tata letaknya berlisensi MIT.',
  },
  licences: [SOURCES.digitalKhattLicence],
  async build(read) {
    const pages = readDigitalKhatt(`${await read(SOURCES.madinah1405)}`);
    return mushafFiles({ id: this.id, style: MADINAH_STYLE, pages, centredOpening: true });
  },
};

const NON_COMMERCIAL: Wording = {
  en: 'Free to use unchanged, with this credit, and not for commerce. Gathered by data-quran, CC BY-NC-ND.',
  ar: 'تُستعمل مجانًا دون تغيير، مع ذكر المصدر، ولغير التجارة. جمعها data-quran برخصة CC BY-NC-ND.',
  ur: 'بغیر تبدیلی، حوالے کے ساتھ، غیر تجارتی استعمال مفت ہے۔ اسے data-quran نے CC BY-NC-ND کے تحت جمع کیا۔',
  id: 'Bebas dipakai tanpa diubah, dengan kredit ini, dan bukan untuk niaga. Dihimpun oleh data-quran, CC BY-NC-ND.',
};

function translation(source: Source, about: Pick<Recipe, 'name' | 'detail'> & Omit<TranslationHead, 'format'>): Recipe {
  const { name, detail, ...head } = about;
  return {
    id: head.id,
    kind: 'translation',
    version,
    name,
    detail,
    credit: head.credit,
    terms: NON_COMMERCIAL,
    licences: [],
    build: async (read) => translationFiles(head, `${await read(source)}`),
  };
}

const english = translation(SOURCES.english, {
  id: 'en-rwwad',
  language: 'en',
  script: 'latin',
  name: { en: 'English', ar: 'الإنجليزية', ur: 'انگریزی', id: 'Inggris' },
  detail: {
    en: 'Rowwad Translation Center',
    ar: 'مركز رواد الترجمة',
    ur: 'مرکز رواد الترجمہ',
    id: 'Pusat Terjemah Rowwad',
  },
  credit: 'Rowwad Translation Center. QuranEnc.com, v1.0.3-xml.1',
});

const urdu = translation(SOURCES.urdu, {
  id: 'ur-junagarhi',
  language: 'ur',
  script: 'urdu',
  name: { en: 'Urdu', ar: 'الأردية', ur: 'اردو', id: 'Urdu' },
  detail: { en: 'Muhammad Junagarhi', ar: 'محمد جوناكري', ur: 'محمد جوناگڑھی' },
  credit: 'Muhammad Junagarhi. Tanzil.net, 25 April 2011',
});

const indonesian = translation(SOURCES.indonesian, {
  id: 'id-affairs',
  language: 'id',
  script: 'latin',
  name: { en: 'Indonesian', ar: 'الإندونيسية', ur: 'انڈونیشیائی', id: 'Indonesia' },
  detail: {
    en: 'Ministry of Religious Affairs',
    ar: 'وزارة الشؤون الدينية',
    ur: 'وزارتِ مذہبی امور',
    id: 'Kementerian Agama',
  },
  credit: 'Kementerian Agama RI. QuranEnc.com, v1.0.1-xml.1',
});

export const CATALOGUE: readonly Recipe[] = [indoPak15, indoPak16, indoPak13, madinah1405, english, urdu, indonesian];
