import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { currentLanguage } from '../i18n';
import { WRITING, type Direction } from '../i18n/languages';

const DirectionContext = createContext<Direction>('ltr');

export const useDirection = () => use(DirectionContext);

/**
 * Lays out what it holds in one direction. The app mirrors itself this way and leaves `I18nManager` off, because that
 * needs a restart, does nothing in a browser, and swaps `left` and `right` in the mushaf's styles.
 */
export function Directed({ direction, style, ...rest }: ViewProps & { direction: Direction }) {
  // React Native for Web resolves `start` and `end` by `dir`, and ignores the style for that.
  const directed = Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return (
    <DirectionContext value={direction}>
      <View {...rest} {...directed} />
    </DirectionContext>
  );
}

export function InLanguageDirection(props: ViewProps) {
  // Draws again when the language changes.
  useTranslation();
  return <Directed direction={WRITING[currentLanguage()].direction} {...props} />;
}
