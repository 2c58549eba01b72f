import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './Button';
import { InLanguageDirection } from './direction';
import { useOpenSheet } from './open-sheets';
import { InFixedBar, Text } from './Text';
import { column, space } from './theme';
import { useColours } from './use-theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the bottom of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const colours = useColours();
  const { top, bottom } = useSafeAreaInsets();
  useOpenSheet(onClose);
  return (
    <Modal transparent statusBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colours.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={{ flex: 1, minHeight: top + space.xl }} />
        {/* A sheet can be opened from a part that keeps one direction, such as the playback controls. */}
        <InLanguageDirection
          style={[column, styles.sheet, { backgroundColor: colours.ground, borderColor: colours.gilt }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} colour="muted" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
          >
            <InFixedBar value={false}>{children}</InFixedBar>
          </ScrollView>
        </InLanguageDirection>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function Confirm({ title, message, confirmLabel, cancelLabel, onConfirm, onClose }: ConfirmProps) {
  const { t } = useTranslation();
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text colour="muted" style={styles.question}>
        {message}
      </Text>
      <Button kind="danger" label={confirmLabel} onPress={confirm} />
      <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  sheet: { flexShrink: 1, borderTopWidth: 2 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingStart: space.gutter },
  title: { flex: 1 },
  content: { paddingHorizontal: space.gutter, gap: space.md },
  question: { marginBottom: space.sm },
});
