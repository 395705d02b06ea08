import { formatTime } from './tokyoTime';

/** Formats an itinerary's times as `9:56 – 10:59`. */
export function formatTimeRange({ depart, arrive }) {
  return `${formatTime(depart)} – ${formatTime(arrive)}`;
}

/** Formats minutes as `51 min`, `2 h` or `1 h 3 min`. */
export function formatDuration(durationMin, t) {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return t('itinerary.minutes', { minutes });
  return t(minutes === 0 ? 'itinerary.hours' : 'itinerary.hoursAndMinutes', { hours, minutes });
}

/** The duration reads "about" if it rests on an estimate other than a walk to or from a ride. */
export function formatItineraryDuration({ durationMin, legs }, t) {
  const duration = formatDuration(durationMin, t);
  const rides = legs.filter(({ mode }) => mode !== 'walk');
  const isEstimate = rides.length === 0 || rides.some(({ approximate }) => approximate);
  return isEstimate ? t('itinerary.aboutDuration', { duration }) : duration;
}

/** Returns the line's name, or the mode's for a leg without a line. */
export function formatLegName({ line, mode }, { t, localize }) {
  return line ? localize(line) : t(`modes.${mode}`);
}
