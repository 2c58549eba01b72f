import Papa from 'papaparse';

/** Without it, Excel reads the file in a local code page. */
export const BYTE_ORDER_MARK = '\ufeff';

/** What a spreadsheet would take for a formula, or turn into a number or a date. A quote in front keeps it text. */
const NOT_PLAIN_TEXT = /^(?:[=+\-@\t\r＝＋－＠]|[\d\s.,:/%e-]*\d[\d\s.,:/%e-]*$)/i;

/** For text that a user has typed. */
export const asText = (text: string) => (NOT_PLAIN_TEXT.test(text) ? `'${text}` : text);

export const csvLines = (rows: (string | number)[][]) => `${Papa.unparse(rows)}\r\n`;
