import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { toast } from '../state/slices';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { column, size, space } from '../ui/theme';
import { useColours } from '../ui/use-theme';

const NEWS_MS = 3500;
const PROBLEM_MS = 7000;

export function Toast() {
  const { t } = useTranslation();
  const colours = useColours();
  const { top } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { message, regrading } = useAppSelector((state) => state.toast);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => dispatch(toast.actions.shown(null)), message.problem ? PROBLEM_MS : NEWS_MS);
    return () => clearTimeout(timer);
  }, [message, dispatch]);

  const progress = message?.problem ? null : regrading;
  const text = progress ? t('settings.regrading', progress) : message?.text;
  if (!text) return null;
  return (
    <View style={[styles.layer, { top }]}>
      <View
        role={message?.problem ? 'alert' : 'status'}
        style={[column, styles.toast, { backgroundColor: colours.page, borderColor: colours.gilt }]}
      >
        <View style={styles.line}>
          {!progress && (
            <Icon name={message?.problem ? 'warning' : 'check'} colour={message?.problem ? 'wrong' : 'accent'} />
          )}
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </View>
        {progress && <ProgressBar label={text} fraction={progress.done / Math.max(1, progress.total)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, padding: space.sm, pointerEvents: 'none' },
  toast: { padding: space.md, gap: space.sm, borderWidth: 1, borderRadius: size.radius },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
