/** Undoes what keyboards and pasting add: other scripts' digits, wide forms, direction marks and outer spaces. */
export function cleanTyped(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => `${digit.charCodeAt(0) & 0xf}`)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
}

/** A whole number in Western, Arabic-Indic or Persian digits, or null. */
export function parseNumber(text: string): number | null {
  const digits = cleanTyped(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
