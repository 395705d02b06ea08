import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { PressableScale } from './PressableScale';
import { useLocale } from '../context/useLocale';
import { applyOpacity, colors, gradients } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';

const DAY_WIDTH = 60;
const MAX_FONT_SCALE = 1.4;

/**
 * A horizontal date picker that runs to the screen's edges.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string[]} props.dates
 * @param {string} props.today
 * @param {string} props.value
 * @param {string} [props.rangeEnd] Dates after `value` up to this one are tinted
 * @param {(date: string) => boolean} [props.isDateDisabled]
 * @param {(date: string) => void} props.onChange
 */
export function DayStrip({
  label,
  dates,
  today,
  value,
  rangeEnd = value,
  isDateDisabled,
  onChange,
}) {
  const scrollViewRef = useRef(null);

  function scrollToValue() {
    const precedingDayCount = Math.max(0, dates.indexOf(value) - 1);
    scrollViewRef.current?.scrollTo({
      x: precedingDayCount * (DAY_WIDTH + spacing.small),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToValue}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map((date) => (
        <DayButton
          key={date}
          date={date}
          today={today}
          isSelected={date === value}
          isInRange={date > value && date <= rangeEnd}
          disabled={isDateDisabled?.(date)}
          onPress={() => onChange(date)}
        />
      ))}
    </ScrollView>
  );
}

function DayButton({ date, today, isSelected, isInRange, disabled, onPress }) {
  const { t, formatDate, formatRelativeDate } = useLocale();
  const unselectedColor = isInRange ? colors.accent : colors.foreground;
  const textProps = {
    color: isSelected ? colors.onAccent : unselectedColor,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={formatRelativeDate(date, today)}
      disabled={disabled}
      onPress={onPress}
      style={[styles.day, isInRange && styles.inRange, disabled && styles.disabled]}
    >
      {isSelected && <GradientFill gradient={gradients.widePass} direction="diagonal" />}
      <AppText variant="tag" {...textProps}>
        {date === today ? t('common.today') : formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="heading" isTabular style={disabled && styles.struckThrough} {...textProps}>
        {formatDate(date, 'day')}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.small, paddingHorizontal: spacing.screen },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    paddingVertical: 9,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  inRange: { backgroundColor: applyOpacity(colors.accent) },
  disabled: { opacity: 0.4 },
  struckThrough: { textDecorationLine: 'line-through' },
});
