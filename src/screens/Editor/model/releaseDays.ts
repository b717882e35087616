import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import type {Schemas} from '../../../api/types';
import {type Goal, GOALS} from '../../../utils/profileOptions';

export interface ReleaseDay {
  date: Date;
  items: Schemas['EditorItemSummary'][];
  /** The goals whose learners get nothing new. An item without a goal reaches all of them. */
  missingGoals: Goal[];
}

/** Groups releases by the phone's calendar day. */
export function listReleaseDays(calendar: Schemas['ReleaseCalendar'], today: Date): ReleaseDay[] {
  const dayOffsets = calendar.items.map(item =>
    differenceInCalendarDays(item.publishedAt ?? item.scheduledAt ?? today, today),
  );
  return Array.from({length: calendar.dayCount}, (_, dayOffset) => {
    const items = calendar.items.filter((_item, index) => dayOffsets[index] === dayOffset);
    const missingGoals = GOALS.filter(
      goal => !items.some(item => item.goal === null || item.goal === goal),
    );
    return {date: addDays(today, dayOffset), items, missingGoals};
  });
}
