import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../utils/formatDate';
import { countDaysBetween } from '../utils/tokyoTime';

/** @typedef {import('../services/schema').components['schemas']['LocalizedText']} LocalizedText */

/** Returns `t` and the formatters that depend on the current language. */
export function useLocale() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  return useMemo(
    () => ({
      t,
      language,

      /** @param {LocalizedText} text */
      localize: (text) => text[language],

      /** In English, the Japanese name that matches the sign; otherwise undefined. */
      getSignName: (name) => (language === 'en' && name.ja !== name.en ? name.ja : undefined),

      formatDate: (date, style) => formatDate(date, style, language),

      /** Formats a date as "Today", "Tomorrow" or "Mon 3 May". */
      formatRelativeDate(date, today) {
        const dayCount = countDaysBetween(today, date);
        if (dayCount === 0) return t('common.today');
        if (dayCount === 1) return t('common.tomorrow');
        return formatDate(date, 'withWeekday', language);
      },
    }),
    [t, language],
  );
}
