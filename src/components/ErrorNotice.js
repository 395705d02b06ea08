import { Notice } from './Notice';
import { useLocale } from '../context/useLocale';
import { getErrorMessage } from '../utils/apiError';

/** Shows a failed action's error in place, or nothing without one. */
export function ErrorNotice({ error, ...noticeProps }) {
  const { t } = useLocale();
  if (!error) return null;
  return <Notice tone="danger" title={getErrorMessage(error, t)} {...noticeProps} />;
}
