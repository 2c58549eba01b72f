import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useMushaf } from '../../state/hooks';
import type { HistoryEntry } from '../../storage';
import { Directed, useDirection } from '../../ui/direction';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';
import { nameOfSpans } from '../recite/wording';
import { RecitationRow } from './RecitationRow';

interface Props {
  recitation: HistoryEntry;
  onOpen: () => void;
  onDelete: () => void;
}

/** A long press and a screen reader's action do the same as the swipe. */
export function SwipeToDelete({ recitation, onOpen, onDelete }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const direction = useDirection();
  const name = nameOfSpans(recitation.spans, useMushaf());
  const row = useRef<SwipeableMethods>(null);
  // In a browser, the end of a drag also counts as a press.
  const swiped = useRef(false);

  function askToDelete() {
    row.current?.close();
    onDelete();
  }

  const action = () => (
    <Touchable
      aria-label={t('history.deleteNamed', { passage: name })}
      onPress={askToDelete}
      style={[styles.delete, { backgroundColor: colours.wrong }]}
    >
      <Icon name="delete" colour="onWrong" size={20} />
      <Text variant="caption" colour="onWrong">
        {t('common.delete')}
      </Text>
    </Touchable>
  );

  // The library takes its sides from I18nManager, which is always left to right here.
  return (
    <Directed direction="ltr">
      <Swipeable
        ref={row}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (swiped.current = true)}
        onSwipeableClose={() => (swiped.current = false)}
        childrenContainerStyle={{ backgroundColor: colours.ground, paddingHorizontal: space.gutter }}
        {...(direction === 'rtl' ? { renderLeftActions: action } : { renderRightActions: action })}
      >
        <Directed direction={direction}>
          <RecitationRow
            recitation={recitation}
            onPress={() => !swiped.current && onOpen()}
            onLongPress={() => !swiped.current && onDelete()}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={onDelete}
          />
        </Directed>
      </Swipeable>
    </Directed>
  );
}

const styles = StyleSheet.create({ delete: { width: 88, alignItems: 'center', justifyContent: 'center' } });
