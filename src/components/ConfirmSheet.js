import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { TextButton } from './TextButton';
import { useLocale } from '../context/useLocale';
import { colors } from '../styles/colors';

/**
 * Asks before an action that cannot be undone. The sheet stays open to show a failure.
 *
 * @param {Parameters<typeof Sheet>[0] & {
 *   message: string,
 *   action: Parameters<typeof Button>[0],
 *   cancelLabel?: string,
 *   error?: unknown,
 * }} props
 */
export function ConfirmSheet({ message, action, cancelLabel, error, children, ...sheetProps }) {
  const { t } = useLocale();
  return (
    <Sheet {...sheetProps}>
      <AppText color={colors.foregroundSecondary}>{message}</AppText>
      {children}
      <ErrorNotice error={error} />
      <Button {...action} />
      <TextButton
        label={cancelLabel ?? t('common.cancel')}
        color={colors.foreground}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
