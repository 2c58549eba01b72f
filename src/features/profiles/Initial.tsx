import { View } from 'react-native';
import { Star } from '../../ui/ornaments/Star';
import { Text } from '../../ui/Text';

/** A name's first letter in a star, which is filled for the current profile. */
export function Initial({ name, current }: { name: string; current?: boolean }) {
  const letter = /[\p{L}\p{N}]/u.exec(name)?.[0] ?? [...name][0];
  return (
    <View aria-hidden>
      <Star size={44} fill={current ? 'accent' : 'page'}>
        <Text variant="strong" colour={current ? 'onAccent' : 'giltInk'} allowFontScaling={false}>
          {letter?.toUpperCase()}
        </Text>
      </Star>
    </View>
  );
}
