import { translated } from '../translated';

export const packs = translated({
  en: {
    packs: {
      title: 'The page',
      mushaf: 'Mushaf',
      translation: 'Translation',
      choose: {
        mushaf: 'Your mushaf',
        translation: 'Choose a translation',
      },
      default: {
        mushaf: 'Madinah, 1421 H',
        translation: 'None',
      },
      edition: 'The reading is Hafs. The mushaf: {{name}}.',
      bundled: '604 pages · Comes with the app',
      installed: 'On this device',
      absent: 'Not on this device',
      about: 'About {{name}}',
      remove: 'Remove from this device',
      removeDetail: 'Removing it changes nobody’s history, and it can be downloaded again.',
      unlisted: 'The list could not be fetched. {{reason}}',
      note: {
        mushaf:
          'Choose the print that you memorise from. It downloads once. Your marks, scores and revision stay as they are.',
        translation:
          'It downloads once, and shows in the reader, Listen, lessons and results. A translation gives one understanding of the meaning.',
      },
      missing: {
        mushaf: 'Your mushaf is not on this device yet. Until it is, pages are those of the Madinah mushaf.',
        translation: 'Your translation is not on this device yet.',
      },
      doWithout: 'Do without it',
      countBasmala: 'Count the basmala as ayah 1',
      countBasmalaDetail: 'In al-Fatihah, as Indonesian and Madinah prints do.',
      textSize: 'Size of the Quran’s text',
      textSizes: {
        printed: 'As printed',
        large: 'Large',
        larger: 'Larger',
        largest: 'Largest',
      },
      transliteration: 'Transliteration',
      transliterationDetail: 'The sounds in Latin letters, for beginners.',
    },
  },
  ar: {
    packs: {
      title: 'الصفحة',
      mushaf: 'المصحف',
      translation: 'الترجمة',
      choose: {
        mushaf: 'اختر مصحفك',
        translation: 'اختر ترجمة',
      },
      default: {
        mushaf: 'مصحف المدينة، ١٤٢١ هـ',
        translation: 'بلا ترجمة',
      },
      edition: 'الرواية: حفص. المصحف: {{name}}.',
      bundled: '٦٠٤ صفحات، مرفق بالتطبيق',
      installed: 'على هذا الجهاز',
      absent: 'ليس على هذا الجهاز',
      about: 'عن {{name}}',
      remove: 'أزله من هذا الجهاز',
      removeDetail: 'لا تغيّر إزالته سجلّ أحد، ويمكن تنزيله من جديد.',
      unlisted: 'تعذّر جلب القائمة. {{reason}}',
      note: {
        mushaf: 'اختر الطبعة التي تحفظ منها. تُنزَّل مرة واحدة، وتبقى علاماتك ودرجاتك ومراجعتك كما هي.',
        translation: 'تُنزَّل مرة واحدة، وتظهر في القراءة والاستماع والدروس والنتائج. والترجمة فهم واحد للمعنى.',
      },
      missing: {
        mushaf: 'مصحفك ليس على هذا الجهاز بعد. وحتى يُنزَّل تظهر صفحات مصحف المدينة.',
        translation: 'ترجمتك ليست على هذا الجهاز بعد.',
      },
      doWithout: 'تابع من دونه',
      countBasmala: 'عُدّ البسملة الآية الأولى',
      countBasmalaDetail: 'في الفاتحة، كما في مصحف المدينة والمصحف الإندونيسي.',
      textSize: 'حجم نص القرآن',
      textSizes: {
        printed: 'كالمطبوع',
        large: 'كبير',
        larger: 'أكبر',
        largest: 'الأكبر',
      },
      transliteration: 'النطق بالحروف اللاتينية',
      transliterationDetail: 'لمن لا يقرأ العربية بعد.',
    },
  },
  ur: {
    packs: {
      title: 'صفحہ',
      mushaf: 'مصحف',
      translation: 'ترجمہ',
      choose: {
        mushaf: 'اپنا مصحف چنیں',
        translation: 'ترجمہ چنیں',
      },
      default: {
        mushaf: 'مصحفِ مدینہ، ۱۴۲۱ھ',
        translation: 'کوئی نہیں',
      },
      edition: 'روایت حفص کی ہے۔ مصحف: {{name}}۔',
      bundled: '۶۰۴ صفحات، ایپ میں شامل',
      installed: 'اس آلے پر موجود',
      absent: 'اس آلے پر نہیں',
      about: '{{name}} کے بارے میں',
      remove: 'اس آلے سے ہٹائیں',
      removeDetail: 'ہٹانے سے کسی کا روزنامچہ نہیں بدلتا، اور یہ دوبارہ ڈاؤن لوڈ ہو سکتا ہے۔',
      unlisted: 'فہرست نہیں مل سکی۔ {{reason}}',
      note: {
        mushaf:
          'وہ نسخہ چنیں جس سے آپ حفظ کرتے ہیں۔ یہ ایک بار ڈاؤن لوڈ ہوتا ہے۔ آپ کے نشانات، نمبر اور دہرائی وہی رہتے ہیں۔',
        translation:
          'یہ ایک بار ڈاؤن لوڈ ہوتا ہے، اور پڑھنے، سننے، سبق اور نتیجے میں دکھائی دیتا ہے۔ ترجمہ معنی کا ایک فہم ہے۔',
      },
      missing: {
        mushaf: 'آپ کا مصحف ابھی اس آلے پر نہیں۔ تب تک مصحفِ مدینہ کے صفحات دکھائے جائیں گے۔',
        translation: 'آپ کا ترجمہ ابھی اس آلے پر نہیں۔',
      },
      doWithout: 'رہنے دیں',
      countBasmala: 'بسم اللہ کو پہلی آیت گنیں',
      countBasmalaDetail: 'سورۂ فاتحہ میں، جیسے مدینہ اور انڈونیشیا کے نسخوں میں ہے۔',
      textSize: 'قرآنی متن کا سائز',
      textSizes: {
        printed: 'مطبوعہ',
        large: 'بڑا',
        larger: 'اور بڑا',
        largest: 'سب سے بڑا',
      },
      transliteration: 'رومن تلفظ',
      transliterationDetail: 'ان کے لیے جو ابھی عربی نہیں پڑھ سکتے۔',
    },
  },
  id: {
    packs: {
      title: 'Halaman mushaf',
      mushaf: 'Mushaf',
      translation: 'Terjemahan',
      choose: {
        mushaf: 'Pilih mushaf Anda',
        translation: 'Pilih terjemahan',
      },
      default: {
        mushaf: 'Madinah, 1421 H',
        translation: 'Tidak ada',
      },
      edition: 'Bacaannya riwayat Hafs. Mushafnya: {{name}}.',
      bundled: '604 halaman · Bawaan aplikasi',
      installed: 'Sudah diunduh',
      absent: 'Belum diunduh',
      about: 'Tentang {{name}}',
      remove: 'Hapus dari perangkat ini',
      removeDetail: 'Menghapusnya tidak mengubah riwayat siapa pun, dan bisa diunduh lagi.',
      unlisted: 'Daftar tidak dapat diambil. {{reason}}',
      note: {
        mushaf:
          'Pilih cetakan yang Anda pakai menghafal. Cukup diunduh sekali. Tanda, nilai, dan murajaah Anda tidak berubah.',
        translation:
          'Cukup diunduh sekali, lalu tampil saat membaca, mendengar, menghafal, dan di hasil. Terjemahan adalah satu pemahaman atas maknanya.',
      },
      missing: {
        mushaf: 'Mushaf Anda belum ada di perangkat ini. Sementara itu, halamannya dari mushaf Madinah.',
        translation: 'Terjemahan Anda belum ada di perangkat ini.',
      },
      doWithout: 'Tidak perlu',
      countBasmala: 'Hitung basmalah sebagai ayat 1',
      countBasmalaDetail: 'Pada Al-Fatihah, seperti cetakan Indonesia dan Madinah.',
      textSize: 'Ukuran teks Al-Qur’an',
      textSizes: {
        printed: 'Cetakan',
        large: 'Besar',
        larger: 'Lebih besar',
        largest: 'Terbesar',
      },
      transliteration: 'Transliterasi',
      transliterationDetail: 'Bunyinya dalam huruf Latin, untuk pemula.',
    },
  },
});
