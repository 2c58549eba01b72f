import { Html, markup } from '../../formats/html';
import type { Direction, Language } from '../../i18n/languages';

interface Head {
  language: Language;
  direction: Direction;
  title: string;
  style: string;
}

/** One file that needs nothing else, runs no script and asks no server for anything. */
export const standalonePage = ({ language, direction, title, style }: Head, body: Html): string =>
  markup`<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${title}</title>
<style>${new Html(style)}</style>
</head>
<body>
${body}
</body>
</html>
`.text;
