import { Notice } from '../../components/Notice';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/useLocale';

/**
 * Says why there is no position, or nothing without a problem. A denial opens Settings.
 *
 * @param {{ problem?: import('../../hooks/useCurrentPosition').LocationProblem }} props
 */
export function LocationProblemNotice({ problem }) {
  const { t } = useLocale();
  const { openSettings } = useDependencies();
  if (!problem) return null;

  return (
    <Notice
      tone="danger"
      icon="navigate-circle"
      title={t(`location.${problem}`)}
      onPress={problem === 'denied' ? () => openSettings() : undefined}
    />
  );
}
