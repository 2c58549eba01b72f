export const LANGUAGES = ['en', 'ar', 'ur', 'id'] as const;

export type Language = (typeof LANGUAGES)[number];

interface Writing {
  /** In the language itself, so that its readers can find it. */
  name: string;
  direction: 'ltr' | 'rtl';
  digits: string;
  decimal: string;
  thousands: string;
}

export const WRITING: Record<Language, Writing> = {
  en: { name: 'English', direction: 'ltr', digits: '0123456789', decimal: '.', thousands: ',' },
  ar: { name: 'العربية', direction: 'rtl', digits: '٠١٢٣٤٥٦٧٨٩', decimal: '٫', thousands: '٬' },
  ur: { name: 'اردو', direction: 'rtl', digits: '۰۱۲۳۴۵۶۷۸۹', decimal: '٫', thousands: '٬' },
  id: { name: 'Bahasa Indonesia', direction: 'ltr', digits: '0123456789', decimal: ',', thousands: '.' },
};
