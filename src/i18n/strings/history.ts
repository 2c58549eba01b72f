import { translated } from '../translated';

export const history = translated({
  en: {
    history: {
      empty: 'No recitations yet',
      emptyDetail: 'Each one you make is kept here, with its marks and its recording.',
      hint: 'Swipe a recitation to delete it.',
      notCounted: 'Not counted',
      deleteNamed: 'Delete {{passage}}',
      deleteTitle: 'Delete {{passage}}?',
      deleteMessage: 'Its recording and its effect on your revision go too. Your streak and milestones stay.',
    },
  },
  ar: {
    history: {
      empty: 'لا تسميعات بعد',
      emptyDetail: 'يُحفظ كل تسميع هنا مع علاماته وتسجيله.',
      hint: 'اسحب التسميع لحذفه.',
      notCounted: 'غير محتسب',
      deleteNamed: 'احذف {{passage}}',
      deleteTitle: 'أتحذف {{passage}}؟',
      deleteMessage: 'يُحذف معه تسجيله وأثره في مراجعتك. وتبقى مواظبتك وإنجازاتك.',
    },
  },
  ur: {
    history: {
      empty: 'ابھی کوئی تلاوت نہیں',
      emptyDetail: 'ہر تلاوت اپنے نشانات اور ریکارڈنگ کے ساتھ یہاں رہتی ہے۔',
      hint: 'تلاوت حذف کرنے کے لیے اسے سرکائیں۔',
      notCounted: 'شمار نہیں ہوئی',
      deleteNamed: '{{passage}} حذف کریں',
      deleteTitle: '{{passage}} حذف کریں؟',
      deleteMessage: 'اس کی ریکارڈنگ اور دہرائی پر اس کا اثر بھی ختم ہو جائے گا۔ تسلسل اور سنگِ میل باقی رہیں گے۔',
    },
  },
  id: {
    history: {
      empty: 'Belum ada setoran',
      emptyDetail: 'Setiap setoran disimpan di sini, beserta tanda dan rekamannya.',
      hint: 'Geser setoran untuk menghapusnya.',
      notCounted: 'Tidak dihitung',
      deleteNamed: 'Hapus {{passage}}',
      deleteTitle: 'Hapus {{passage}}?',
      deleteMessage:
        'Rekaman dan pengaruhnya pada murajaah ikut terhapus. Catatan istikamah dan pencapaian Anda tetap ada.',
    },
  },
});
