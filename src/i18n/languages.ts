export const LANGUAGES = ['en', 'ar', 'ur', 'id'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Direction = 'ltr' | 'rtl';

interface Writing {
  /** In the language itself, so that its readers can find it. */
  name: string;
  direction: Direction;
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

export type LanguageSetting = Language | 'system';

/** Android before 15 reports Indonesian by its withdrawn code. */
export const codeOf = (languageCode: string | null) => (languageCode === 'in' ? 'id' : languageCode);

/** With the setting `system`, the first of the device's languages that the app supports. */
export function chooseLanguage(setting: LanguageSetting, deviceCodes: (string | null)[]): Language {
  const spoken = (code: string | null): code is Language => LANGUAGES.some((language) => language === code);
  return [setting, ...deviceCodes.map(codeOf)].find(spoken) ?? 'en';
}
