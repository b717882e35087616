import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';

type Countdown = {state: 'none' | 'today' | 'past'} | {state: 'future'; dayCount: number};

/** `examDate` has no time zone, so it is the same calendar day wherever the phone is. */
export function getCountdown(examDate: string | null, now: Date): Countdown {
  if (examDate === null) {
    return {state: 'none'};
  }
  const dayCount = differenceInCalendarDays(parseISO(examDate), now);
  if (dayCount > 0) {
    return {state: 'future', dayCount};
  }
  return {state: dayCount === 0 ? 'today' : 'past'};
}
