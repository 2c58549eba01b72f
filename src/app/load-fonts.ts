import plexRegular from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';
import plexSemiBold from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf';
import markazi from '@expo-google-fonts/markazi-text/500Medium/MarkaziText_500Medium.ttf';
import { loadAsync } from 'expo-font';
import uthmanicHafs from '../../assets/fonts/uthmanic-hafs-v22.ttf';
import { fonts } from '../ui/theme';

export const loadFonts = () =>
  loadAsync({
    [fonts.display]: markazi,
    [fonts.regular]: plexRegular,
    [fonts.strong]: plexSemiBold,
    [fonts.quran]: uthmanicHafs,
  });
