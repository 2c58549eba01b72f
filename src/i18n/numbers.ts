import { WRITING, type Language } from './languages';

// Hermes cannot be told which digits to use on iOS, so numbers are formatted one way and then respelt.
const western = new Intl.NumberFormat('en-US');

/** Respells Western, Arabic and Urdu digits alike. In each set the last four bits are the value. */
export const inDigitsOf = (language: Language, text: string) =>
  text.replace(/[0-9٠-٩۰-۹]/g, (digit) => WRITING[language].digits.charAt(digit.charCodeAt(0) & 0xf));

export function numberIn(language: Language, value: number): string {
  const { decimal, thousands } = WRITING[language];
  const plain = Number.isInteger(value) && value < 1000 ? String(value) : western.format(value);
  return inDigitsOf(
    language,
    plain.replace(/[.,]/g, (sign) => (sign === '.' ? decimal : thousands)),
  );
}
