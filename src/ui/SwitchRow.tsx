import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { useColours } from './use-theme';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ title, detail, value, onChange, disabled }: Props) {
  const colours = useColours();
  const track = value
    ? ({ backgroundColor: colours.accent, borderColor: colours.accent, alignItems: 'flex-end' } as const)
    : { backgroundColor: colours.sunken, borderColor: colours.muted };
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={title}
      detail={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track, disabled && styles.disabled]}>
          <View style={[styles.thumb, { backgroundColor: value ? colours.onAccent : colours.muted }]}>
            {value && <Icon name="check" colour="accent" size={14} strokeWidth={3} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15, borderWidth: 1 },
  disabled: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
});
