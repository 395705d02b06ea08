import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Tag } from '../../components/Tag';
import { useLocale } from '../../context/useLocale';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { colors } from '../../styles/colors';
import { formatTime, getTokyoDate, toEpochMs } from '../../utils/tokyoTime';

/** @param {{ alert: import('../../utils/alertSelection').Alert, isOpen: boolean, onClose: () => void }} props */
export function AlertSheet({ alert, isOpen, onClose }) {
  const { t, localize, formatDate } = useLocale();
  const openUrl = useOpenUrl();
  const description = localize(alert.description);
  const boundedPeriods = alert.activePeriods.filter(({ start, end }) => start || end);

  function formatInstant(instant) {
    return `${formatDate(getTokyoDate(instant), 'withWeekday')} ${formatTime(instant)}`;
  }

  function formatPeriod(period) {
    const start = period.start && formatInstant(period.start);
    // The end is exclusive: a period that ends at midnight reads 23:59 on its own last day.
    const end = period.end && formatInstant(toEpochMs(period.end) - 1);
    if (start && end) return t('alerts.between', { start, end });
    return start ? t('alerts.from', { start }) : t('alerts.until', { end });
  }

  return (
    <Sheet isOpen={isOpen} title={localize(alert.title)} onClose={onClose}>
      {boundedPeriods.length > 0 && (
        <Row canWrap>
          {boundedPeriods.map((period, index) => (
            <Tag key={index} icon="calendar" color={colors.warning} label={formatPeriod(period)} />
          ))}
        </Row>
      )}
      {description ? <AppText color={colors.foregroundSecondary}>{description}</AppText> : null}
      {alert.url ? (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('alerts.openSite')}
          onPress={() => openUrl(alert.url)}
        />
      ) : null}
    </Sheet>
  );
}
