import { ChoiceChips } from '../../components/ChoiceChips';
import { DayStrip } from '../../components/DayStrip';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/useLocale';
import { listBookableDates } from '../../utils/shuttleForm';
import { getTokyoDate, isPhoneOnTokyoTime } from '../../utils/tokyoTime';

/**
 * Chooses between "now" and a later date and time.
 *
 * @param {{ schedule: import('../../utils/shuttleForm').PickupSchedule, hours: object, nowMs: number, onChange: Function }} props
 */
export function ScheduleField({ schedule, hours, nowMs, onChange }) {
  const { t } = useLocale();
  const { TimePicker } = useDependencies();

  return (
    <>
      <Row isSpread canWrap>
        <SectionLabel>{t('shuttle.when')}</SectionLabel>
        <ChoiceChips
          label={t('shuttle.when')}
          options={[
            { value: 'now', label: t('shuttle.now'), icon: 'flash-outline' },
            { value: 'later', label: t('shuttle.later'), icon: 'calendar-outline' },
          ]}
          value={schedule.isNow ? 'now' : 'later'}
          onChange={(value) => onChange({ ...schedule, isNow: value === 'now' })}
        />
      </Row>
      {!schedule.isNow && (
        <>
          <DayStrip
            label={t('shuttle.date')}
            dates={listBookableDates(hours, nowMs)}
            today={getTokyoDate(nowMs)}
            value={schedule.date}
            onChange={(date) => onChange({ ...schedule, date })}
          />
          <RowGroup>
            <ListRow
              title={t('shuttle.pickupTime')}
              subtitle={isPhoneOnTokyoTime(nowMs) ? undefined : t('common.japanTime')}
              trailing={
                <TimePicker
                  label={t('shuttle.pickupTime')}
                  timeOfDay={schedule.timeOfDay}
                  onChange={(timeOfDay) => onChange({ ...schedule, timeOfDay })}
                />
              }
            />
          </RowGroup>
        </>
      )}
    </>
  );
}
