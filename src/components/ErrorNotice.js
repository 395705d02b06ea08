import { Notice } from './Notice';
import { useLocale } from '../context/useLocale';
import { getErrorMessage, getRateLimitEndMs } from '../utils/apiError';
import { formatTime, getTokyoDate } from '../utils/tokyoTime';

/** Shows a failed action's error in place, or nothing without one. */
export function ErrorNotice({ error, ...noticeProps }) {
  const { t, formatDate } = useLocale();
  if (!error) return null;

  const rateLimitEndMs = getRateLimitEndMs(error);
  const title = rateLimitEndMs
    ? t('common.rateLimitedUntil', {
        date: formatDate(getTokyoDate(rateLimitEndMs), 'short'),
        time: formatTime(rateLimitEndMs),
      })
    : getErrorMessage(error, t);
  return <Notice tone="danger" title={title} {...noticeProps} />;
}
