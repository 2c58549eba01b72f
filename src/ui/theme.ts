const light = {
  ground: '#F6F0E1',
  page: '#FFFBF0',
  sunken: '#ECE4CF',
  rule: '#DDD2B6',
  ink: '#1D2620',
  muted: '#585F57',
  dimmed: '#B5AF9C',
  accent: '#14503C',
  onAccent: '#FBF6E6',
  accentWash: '#DFEAD6',
  accentSoft: '#9DC2A4',
  gilt: '#B08A3C',
  giltInk: '#75550F',
  giltWash: '#F4E9C8',
  giltSoft: '#EBD396',
  wrong: '#B3261E',
  onWrong: '#FFF8F2',
  wrongWash: '#FBE3DB',
  missed: '#63635F',
  recording: '#C62F25',
  onRecording: '#FFFFFF',
  cover: '#0F3D2E',
  onCover: '#FBF6E6',
  onCoverMuted: '#B9CDBD',
  coverGilt: '#DDBE76',
  scrim: '#08120DB3',
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  ground: '#0C1411',
  page: '#131D19',
  sunken: '#1C2924',
  rule: '#2A3932',
  ink: '#ECE5D2',
  muted: '#A3ADA2',
  dimmed: '#4C5851',
  accent: '#8CCBAA',
  onAccent: '#08170F',
  accentWash: '#1B372B',
  accentSoft: '#2F6049',
  gilt: '#A88C4E',
  giltInk: '#DDBE76',
  giltWash: '#27281B',
  giltSoft: '#65552C',
  wrong: '#FF9C8F',
  onWrong: '#2B0905',
  wrongWash: '#3D1D1A',
  missed: '#A5A8A3',
  recording: '#C62F25',
  onRecording: '#FFFFFF',
  cover: '#10291F',
  onCover: '#F3ECD8',
  onCoverMuted: '#A9BFAF',
  coverGilt: '#DDBE76',
  scrim: '#000000B3',
};

export const palettes = { light, dark };

export const fonts = {
  display: 'MarkaziText',
  regular: 'PlexArabic',
  strong: 'PlexArabicSemiBold',
  urduDisplay: 'NastaliqUrdu',
  quran: 'UthmanicHafs',
} as const;

export const typeScale = {
  figure: { fontFamily: fonts.display, fontSize: 48, lineHeight: 52 },
  title: { fontFamily: fonts.display, fontSize: 36, lineHeight: 40 },
  heading: { fontFamily: fonts.display, fontSize: 26, lineHeight: 30 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 24 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  quran: { fontFamily: fonts.quran, fontSize: 22, lineHeight: 44 },
} as const;

/** Arabic letters and digits are smaller than Latin ones of the same size. */
const arabicTypeScale = {
  ...typeScale,
  caption: { ...typeScale.caption, fontSize: 13, lineHeight: 20 },
} as const;

/** Urdu's titles are in Nastaliq, whose words slope and so need tall lines. */
const urduTypeScale = {
  ...arabicTypeScale,
  figure: { fontFamily: fonts.urduDisplay, fontSize: 32, lineHeight: 64 },
  title: { fontFamily: fonts.urduDisplay, fontSize: 24, lineHeight: 56 },
  heading: { fontFamily: fonts.urduDisplay, fontSize: 18, lineHeight: 42 },
} as const;

export const typeScales = { en: typeScale, id: typeScale, ar: arabicTypeScale, ur: urduTypeScale };

export const space = { xs: 4, sm: 8, md: 12, gutter: 20, lg: 16, xl: 24, xxl: 32 } as const;

export const size = { touch: 44, button: 52, content: 640, radius: 6 } as const;

/** Fills a phone, and stays a readable width on a tablet. */
export const column = { width: '100%', maxWidth: size.content, alignSelf: 'center' } as const;

/** For a table. */
export const wideColumn = { ...column, maxWidth: 1200 } as const;
