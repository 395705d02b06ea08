import { Tag } from '../../components/Tag';
import { useLocale } from '../../context/useLocale';
import { colors } from '../../styles/colors';

const appearanceByStatus = {
  pending: { icon: 'time', color: colors.warning },
  confirmed: { icon: 'checkmark-circle', color: colors.success },
  rejected: { icon: 'alert-circle', color: colors.danger },
  cancelled: { icon: 'close-circle', color: colors.foregroundSecondary },
  completed: { icon: 'flag', color: colors.shuttle },
};

export function BookingStatusTag({ status }) {
  const { t } = useLocale();
  return <Tag label={t(`shuttle.statuses.${status}`)} {...appearanceByStatus[status]} />;
}
