import {i18n} from '../i18n';

/** "45 s", "8 min" or "2 h 44 min". */
export function formatDuration(durationSeconds: number): string {
  const seconds = Math.max(Math.round(durationSeconds), 0);
  if (seconds < 60) {
    return i18n.t('duration.seconds', {seconds});
  }
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('duration.minutes', {minutes});
  }
  return minutes === 0
    ? i18n.t('duration.hours', {hours})
    : i18n.t('duration.hoursAndMinutes', {hours, minutes});
}

/** "0:43", "14:40" or "1:02:05". A fraction of a second is dropped. */
export function formatTimer(durationSeconds: number): string {
  const totalSeconds = Math.max(Math.floor(durationSeconds), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padToTwoDigits(minutes)}:${seconds}`;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
