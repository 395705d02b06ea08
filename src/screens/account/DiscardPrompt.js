import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useLocale } from '../../context/useLocale';

/** Asks before the back button or gesture leaves a screen with unsent text. */
export function DiscardPrompt({ hasUnsentText }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsentText, ({ data }) => setBlockedAction(data.action));

  function discardText() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('feedback.discardTitle')}
      message={t('feedback.discardMessage')}
      action={{ label: t('feedback.discard'), variant: 'danger', onPress: discardText }}
      cancelLabel={t('feedback.keepWriting')}
      onClose={() => setBlockedAction(null)}
    />
  );
}
