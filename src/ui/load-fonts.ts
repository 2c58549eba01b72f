import plexRegular from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';
import plexSemiBold from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf';
import markazi from '@expo-google-fonts/markazi-text/500Medium/MarkaziText_500Medium.ttf';
import nastaliq from '@expo-google-fonts/noto-nastaliq-urdu/500Medium/NotoNastaliqUrdu_500Medium.ttf';
import { loadAsync } from 'expo-font';
import uthmanicHafs from '../../assets/fonts/uthmanic-hafs-v22.ttf';
import type { Language } from '../i18n/languages';
import { fonts } from './theme';

export const URDU_FONT = { [fonts.urduDisplay]: nastaliq };

export const loadFonts = (language: Language) =>
  loadAsync({
    [fonts.display]: markazi,
    [fonts.regular]: plexRegular,
    [fonts.strong]: plexSemiBold,
    [fonts.quran]: uthmanicHafs,
    ...(language === 'ur' && URDU_FONT),
  });
