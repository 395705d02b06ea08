import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

const locales = { en: enUS, ja };

const patterns = {
  day: { en: 'd', ja: 'd' },
  weekday: { en: 'EEE', ja: 'EEE' },
  month: { en: 'MMMM', ja: 'M月' },
  shortMonth: { en: 'MMM', ja: 'M月' },
  monthYear: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  short: { en: 'd MMM', ja: 'M月d日' },
  withWeekday: { en: 'EEE d MMM', ja: 'M月d日(EEE)' },
  withYear: { en: 'd MMM yyyy', ja: 'yyyy年M月d日' },
  numeric: { en: 'M/d', ja: 'M/d' },
};

/**
 * @param {import('./tokyoTime').CalendarDate} date
 * @param {keyof typeof patterns} style
 * @param {'en' | 'ja'} language
 */
export function formatDate(date, style, language) {
  return format(parseISO(date), patterns[style][language], { locale: locales[language] });
}
