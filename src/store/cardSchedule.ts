import {addDays} from 'date-fns/addDays';

export type Rating = 'known' | 'again';

export const BOXES = [1, 2, 3, 4, 5];
/** A card that has never been reviewed counts as being in this box. */
export const FIRST_BOX = 1;

export function getNextBox(box: number, rating: Rating): number {
  return rating === 'known' ? Math.min(box + 1, BOXES.length) : FIRST_BOX;
}

/** Returns 1, 2, 4, 8 or 16. */
export function getIntervalDays(box: number): number {
  return 2 ** (box - FIRST_BOX);
}

export function scheduleCard(
  box: number,
  rating: Rating,
  reviewedAt: string,
): {box: number; dueAt: string} {
  const nextBox = getNextBox(box, rating);
  return {box: nextBox, dueAt: addDays(reviewedAt, getIntervalDays(nextBox)).toISOString()};
}
