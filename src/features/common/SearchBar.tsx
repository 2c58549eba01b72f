import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Input } from '../../ui/Input';
import { column, size, space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';

export function SearchBar(props: TextInputProps & { value: string; onChangeText: (text: string) => void }) {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <View style={[column, styles.searchBar]}>
      <Input
        role="searchbox"
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { backgroundColor: colours.page, borderColor: colours.gilt }]}
        {...props}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" colour="muted" size={20} />
      </View>
      {props.value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" colour="muted" label={t('picker.clear')} onPress={() => props.onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searchBar: { justifyContent: 'center', paddingHorizontal: space.gutter, paddingVertical: space.md },
  input: { minHeight: 48, paddingHorizontal: size.touch, borderWidth: 1, borderRadius: size.radius },
  searchIcon: { position: 'absolute', start: space.gutter + space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', end: space.gutter },
});
