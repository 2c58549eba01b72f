import { pair } from '../../i18n/format';
import { Icon, type IconName } from '../../ui/Icon';
import { Star } from '../../ui/ornaments/Star';
import { NextRow } from '../../ui/Row';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

/** A row that leads to another screen. */
export function LinkRow({ icon, title, detail, onPress }: Props) {
  return (
    <NextRow
      aria-label={pair(title, detail)}
      title={title}
      detail={detail}
      leading={
        <Star size={42} fill="page">
          <Icon name={icon} colour="accent" size={18} />
        </Star>
      }
      onPress={onPress}
    />
  );
}
