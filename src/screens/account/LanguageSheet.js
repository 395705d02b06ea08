import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useLocale } from '../../context/useLocale';
import { useSettingsStore } from '../../hooks/useStores';
import { colors } from '../../styles/colors';

const LANGUAGES = ['en', 'ja'];

export function LanguageSheet({ isOpen, onClose }) {
  const { t, language: currentLanguage } = useLocale();
  const setLanguage = useSettingsStore((state) => state.setLanguage);

  function selectLanguage(language) {
    setLanguage(language);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('account.language')} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t('account.language')}>
        {LANGUAGES.map((language) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === currentLanguage}
            title={t(`languages.${language}`)}
            trailing={
              language === currentLanguage && (
                <Icon name="checkmark-circle" size={24} color={colors.accent} />
              )
            }
            onPress={() => selectLanguage(language)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
