import { DeletionConfirmation } from './DeletionConfirmation';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocale } from '../../context/useLocale';
import { useDeleteAccount } from '../../hooks/useAccount';
import { useServerClock } from '../../hooks/useServerClock';
import { useTicketStore } from '../../hooks/useStores';
import { colors } from '../../styles/colors';
import { getDeletionAllowedTime } from '../../utils/accountDeletion';
import { formatTime, getTokyoDate } from '../../utils/tokyoTime';

export function DeleteAccountScreen({ navigation }) {
  const { t, formatDate } = useLocale();
  const passes = useTicketStore((state) => state.passes);
  const deletion = useDeleteAccount();
  const nowMs = useServerClock();
  const allowedTime = deletion.error?.retryAt ?? getDeletionAllowedTime(passes, nowMs);
  const isRefused = allowedTime !== undefined || deletion.error?.code === 'account_has_passes';
  const doneAction = {
    label: t('common.done'),
    variant: 'secondary',
    onPress: () => navigation.goBack(),
  };

  function renderContent() {
    if (deletion.isSuccess) {
      return (
        <EmptyState
          icon="checkmark"
          color={colors.success}
          title={t('deleteAccount.deletedTitle')}
          message={t('deleteAccount.deletedMessage')}
          action={doneAction}
        />
      );
    }
    if (!isRefused) return <DeletionConfirmation deletion={deletion} />;
    const message = allowedTime
      ? t('deleteAccount.refusedUntil', {
          date: formatDate(getTokyoDate(allowedTime), 'withWeekday'),
          time: formatTime(allowedTime),
        })
      : t('errors.account_has_passes');
    return (
      <EmptyState
        icon="ticket"
        color={colors.warning}
        title={t('deleteAccount.refusedTitle')}
        message={message}
        action={doneAction}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('deleteAccount.title')} />
      <ScreenContent>{renderContent()}</ScreenContent>
    </Screen>
  );
}
