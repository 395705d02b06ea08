import { useState } from 'react';

import { Button } from '../../../components/Button';
import { DayStrip } from '../../../components/DayStrip';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Segments } from '../../../components/Segments';
import { TextButton } from '../../../components/TextButton';
import { PLANNING_DATE_COUNT } from '../../../config/planning';
import { useDependencies } from '../../../context/DependenciesContext';
import { useLocale } from '../../../context/useLocale';
import { useServerClock } from '../../../hooks/useServerClock';
import { DEPART_NOW } from '../../../utils/itineraryResults';
import {
  getTokyoDate,
  getTokyoInstant,
  getTokyoTimeOfDay,
  isPhoneOnTokyoTime,
  listCalendarDates,
} from '../../../utils/tokyoTime';

/** @param {{ searchTime: import('../../../utils/itineraryResults').SearchTime, onSubmit: Function }} props */
export function SearchTimeForm({ searchTime, onSubmit }) {
  const { t, formatDate } = useLocale();
  const { TimePicker } = useDependencies();
  const nowMs = useServerClock();
  const today = getTokyoDate(nowMs);
  const initialTimeMs = searchTime.timeMs ?? nowMs;
  const [mode, setMode] = useState(searchTime.arriveBy ? 'arriveBy' : 'departAt');
  const [selectedDate, setSelectedDate] = useState(getTokyoDate(initialTimeMs));
  const [timeOfDay, setTimeOfDay] = useState(getTokyoTimeOfDay(initialTimeMs));
  // A date chosen before midnight is no longer in the strip.
  const date = selectedDate < today ? today : selectedDate;

  function handleDone() {
    onSubmit({ timeMs: getTokyoInstant(date, timeOfDay), arriveBy: mode === 'arriveBy' });
  }

  return (
    <>
      <Segments
        options={['departAt', 'arriveBy'].map((value) => ({
          value,
          label: t(`plan.time.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <DayStrip
        label={t('plan.time.date')}
        dates={listCalendarDates(today, PLANNING_DATE_COUNT)}
        today={today}
        value={date}
        onChange={setSelectedDate}
      />
      <RowGroup>
        <ListRow
          title={formatDate(date, 'withWeekday')}
          subtitle={isPhoneOnTokyoTime(nowMs) ? undefined : t('common.japanTime')}
          trailing={
            <TimePicker label={t('common.time')} timeOfDay={timeOfDay} onChange={setTimeOfDay} />
          }
        />
      </RowGroup>
      <Button label={t('common.done')} onPress={handleDone} />
      {searchTime.timeMs !== undefined && (
        <TextButton label={t('plan.time.now')} onPress={() => onSubmit(DEPART_NOW)} />
      )}
    </>
  );
}
