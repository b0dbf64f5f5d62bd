import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "1:32:08", or "9:05" under an hour. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor(totalSeconds / secondsInMinute) % minutesInHour;
  const secondsText = padToTwoDigits(totalSeconds % secondsInMinute);
  if (hours === 0) {
    return `${minutes}:${secondsText}`;
  }
  return `${hours}:${padToTwoDigits(minutes)}:${secondsText}`;
}
