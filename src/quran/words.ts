/** Splits an ayah into words. The ۞ sign, which a no-break space joins to the next word, is not one. */
export function splitWords(ayahText: string): string[] {
  return ayahText.split(ayahText.includes('\u00a0') ? / |(?<!۞)\u00a0/ : ' ');
}

/** An ayah's number as bare Arabic-Indic digits, around which the mushaf font draws the medallion. */
export function ayahMarker(ayah: number): string {
  return `${ayah}`.replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)));
}
