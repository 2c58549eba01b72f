import { StyleSheet, View } from 'react-native';
import { TextButton, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { size, space } from './theme';
import { useColours } from './use-theme';

interface Props {
  message: string;
  problem?: boolean;
  icon?: IconName;
  actions?: Action[];
}

export function Notice({ message, problem, icon = problem ? 'warning' : 'info', actions = [] }: Props) {
  const colours = useColours();
  return (
    <View
      role={problem ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colours[problem ? 'wrongWash' : 'giltWash'] }]}
    >
      <Icon name={icon} colour={problem ? 'wrong' : 'giltInk'} size={20} />
      <View style={styles.text}>
        <Text variant="detail">{message}</Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: size.radius },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, marginBottom: -space.md },
});
