import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Star } from './ornaments/Star';
import { Text } from './Text';
import { space } from './theme';
import { useColours } from './use-theme';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  action?: Action;
}

/** Shown in place of content: for an empty list, or something that could not be opened. */
export function Message({ icon, title, detail, action }: Props) {
  return (
    <View style={styles.message}>
      <Star size={84} fill="page" double>
        <Icon name={icon} colour="accent" size={28} strokeWidth={1.5} />
      </Star>
      <Text variant="heading" centred style={styles.text}>
        {title}
      </Text>
      {detail && (
        <Text variant="detail" colour="muted" centred style={styles.text}>
          {detail}
        </Text>
      )}
      {action && <Button kind="secondary" style={styles.action} {...action} />}
    </View>
  );
}

export function Loading() {
  const { t } = useTranslation();
  return (
    <View style={styles.message}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useColours().accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  text: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: space.sm },
});
