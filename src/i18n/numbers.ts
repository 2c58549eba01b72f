import { WRITING, type Language } from './languages';

/** Respells Western, Arabic and Urdu digits alike. In each set the last four bits are the value. */
export const inDigitsOf = (language: Language, text: string) =>
  text.replace(/[0-9٠-٩۰-۹]/g, (digit) => WRITING[language].digits.charAt(digit.charCodeAt(0) & 0xf));

/** Formatted one way and then respelt, because Hermes leaves the choice of digits to the phone. */
export function numberIn(language: Language, value: number): string {
  const { decimal, thousands } = WRITING[language];
  const plain = Number.isInteger(value) && value < 1000 ? String(value) : value.toLocaleString('en-US');
  return inDigitsOf(
    language,
    plain.replace(/[.,]/g, (sign) => (sign === '.' ? decimal : thousands)),
  );
}
