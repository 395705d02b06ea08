import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { DayStrip } from '../../../components/DayStrip';
import { Row } from '../../../components/Row';
import { Segments } from '../../../components/Segments';
import { TextButton } from '../../../components/TextButton';
import { PLANNING_DATE_COUNT } from '../../../config/planning';
import { useDependencies } from '../../../context/DependenciesContext';
import { useLocale } from '../../../context/useLocale';
import { useServerClock } from '../../../hooks/useServerClock';
import { spacing } from '../../../styles/spacing';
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
      <Card style={styles.timeCard}>
        <Row canWrap isSpread>
          <View style={styles.date}>
            <AppText variant="bodyStrong">{formatDate(date, 'withWeekday')}</AppText>
            {!isPhoneOnTokyoTime(nowMs) && <Caption>{t('common.japanTime')}</Caption>}
          </View>
          <TimePicker label={t('common.time')} timeOfDay={timeOfDay} onChange={setTimeOfDay} />
        </Row>
      </Card>
      <Button label={t('common.done')} onPress={handleDone} />
      {searchTime.timeMs !== undefined && (
        <TextButton label={t('plan.time.now')} onPress={() => onSubmit(DEPART_NOW)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeCard: { paddingVertical: spacing.medium },
  date: { flexShrink: 1 },
});
