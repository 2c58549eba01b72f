import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { size } from './theme';
import { useColours } from './use-theme';

export function Tick({ checked }: { checked: boolean | 'mixed' }) {
  const colours = useColours();
  return (
    <View
      style={[
        styles.tick,
        { borderColor: colours[checked ? 'accent' : 'muted'], backgroundColor: colours[checked ? 'accent' : 'page'] },
      ]}
    >
      {checked && <Icon name={checked === true ? 'check' : 'minus'} colour="onAccent" size={18} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: size.radius,
  },
});
