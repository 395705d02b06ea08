import { NameForm } from './NameForm';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocale } from '../../context/useLocale';
import { useSession } from '../../hooks/useSession';
import { OfflineBanner } from '../shared/OfflineBanner';

export function EditNameScreen({ navigation }) {
  const { t } = useLocale();
  const { user } = useSession();
  return (
    <Screen>
      <ScreenHeader title={t('name.title')} subtitle={user?.email} />
      <ScreenContent>
        <OfflineBanner />
        <NameForm
          initialName={user?.displayName ?? ''}
          submitLabel={t('common.save')}
          onSaved={() => navigation.goBack()}
        />
      </ScreenContent>
    </Screen>
  );
}
