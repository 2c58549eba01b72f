import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { workLeft } from '../features/plan/wording';
import { i18n } from '../i18n';
import { pair, passageName } from '../i18n/format';
import { chooseLanguage, WRITING, type Language, type LanguageSetting } from '../i18n/languages';
import type { ReminderWording, Services } from '../services';
import { loadFonts } from '../ui/load-fonts';

let wanted: Language | undefined;

export async function applyLanguage(setting: LanguageSetting): Promise<void> {
  const deviceCodes = getLocales().map(({ languageCode }) => languageCode);
  const language = (wanted = chooseLanguage(setting, deviceCodes));
  await loadFonts(language);
  // The setting may have changed again while the fonts were loading.
  if (language !== wanted || language === i18n.language) return;
  if (Platform.OS === 'web')
    Object.assign(document.documentElement, { lang: language, dir: WRITING[language].direction });
  await i18n.changeLanguage(language);
}

/** The reminder is the current profile's, so among several it says whose. */
const reminderWording =
  (household: Services['household']): ReminderWording =>
  (passage, mushaf, work) => {
    const name = household.profiles.length > 1 && household.current.name;
    const title = name ? pair(i18n.t('reminder.title'), name) : i18n.t('reminder.title');
    if (!passage) return { title, body: i18n.t('reminder.nothingDue') };
    if (work.kind !== 'spaced') return { title, body: workLeft(work, mushaf) };
    return { title, body: i18n.t('reminder.due', { passage: passageName(passage, mushaf) }) };
  };

/** Keeps the screens and the scheduled reminders in the language of the setting, or else of the device. */
export async function followLanguage({ household, library, device, reminders }: Services): Promise<void> {
  await applyLanguage(library.settings.language);
  // If a typeface cannot be fetched the language stays, and the next change tries again.
  const follow = () => void applyLanguage(library.settings.language).catch(() => undefined);
  library.subscribe(follow);
  device.onForeground(follow);

  const reword = () => reminders.keepScheduled(reminderWording(household));
  reword();
  i18n.on('languageChanged', reword);
}
