import { WRITING, type Language } from './languages';

// Hermes leaves the choice of digits to the phone, so numbers are formatted one way and then respelt.
const western = new Intl.NumberFormat('en-US');

export const inDigitsOf = (language: Language, text: string) =>
  text.replace(/\d/g, (digit) => WRITING[language].digits.charAt(Number(digit)));

export function numberIn(language: Language, value: number): string {
  const { decimal, thousands } = WRITING[language];
  const plain = Number.isInteger(value) && value < 1000 ? String(value) : western.format(value);
  return inDigitsOf(
    language,
    plain.replace(/[.,]/g, (sign) => (sign === '.' ? decimal : thousands)),
  );
}
