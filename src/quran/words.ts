import type { AyahNumber } from './indexes';

/** Splits an ayah into words. The ۞ sign, which a no-break space joins to the next word, is not one. */
export function splitWords(ayahText: string): string[] {
  return ayahText.split(ayahText.includes('\u00a0') ? / |(?<!۞)\u00a0/ : ' ');
}

const RIGHT_TO_LEFT_OVERRIDE = '\u202e';
const END_OF_OVERRIDE = '\u202c';

/**
 * For digits that a font joins into one medallion. HarfBuzz before 2.8.2, in Android 12 and older, reverses a
 * left-to-right run of them first and draws 21 for 12. No version reverses a right-to-left run.
 */
export const rightToLeft = (digits: string): string => RIGHT_TO_LEFT_OVERRIDE + digits + END_OF_OVERRIDE;

/** An ayah's number as Arabic-Indic digits, around which the bundled font draws the medallion. */
export function ayahMarker(ayah: AyahNumber): string {
  const digits = `${ayah}`.replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)));
  return rightToLeft(digits);
}
