import { useNavigation } from '@react-navigation/native';

import { IconButton } from './IconButton';
import { useLocale } from '../context/useLocale';

/** Leaves the screen, unless `onPress` replaces that. */
export function BackButton({ onPress }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
