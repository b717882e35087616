import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';

import type {Schemas} from '../../api/types';
import type {Point} from '../../components/organisms/figure/chartGeometry';
import {clamp} from '../../utils/clamp';

type EstimatePoint = Schemas['EstimatePoint'];
type Scale = Pick<Schemas['ScaledScore'], 'minimum' | 'maximum'>;

/** The pixel bounds of a plot and the values at its lower and upper edges. */
export type PlotArea = Scale & {left: number; right: number; top: number; bottom: number};

const TICK_STEPS = [1, 2, 3, 5, 10, 20];
const WIDEST_TICK_STEP = 30;
/** Of the whole scale. A finer axis would make noise look like progress. */
const MIN_STEP_SHARE = 0.04;
const MIN_INTERVAL_COUNT = 3;
const MAX_INTERVAL_COUNT = 5;

/** Returns round, evenly spaced ticks that cover `values`, with room around them within `scale`. */
export function getScoreTicks(values: number[], {minimum, maximum}: Scale): number[] {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const countIntervals = (size: number) => Math.ceil(highest / size) - Math.floor(lowest / size);
  const steps = TICK_STEPS.filter(
    size =>
      minimum % size === 0 && maximum % size === 0 && size >= MIN_STEP_SHARE * (maximum - minimum),
  );
  const step = steps.find(size => countIntervals(size) <= MAX_INTERVAL_COUNT) ?? WIDEST_TICK_STEP;
  const intervalCount = Math.max(countIntervals(step), MIN_INTERVAL_COUNT);
  const spareCount = intervalCount - countIntervals(step);
  const centredFirst = (Math.floor(lowest / step) - Math.ceil(spareCount / 2)) * step;
  const first = clamp(centredFirst, minimum, maximum - intervalCount * step);
  return Array.from({length: intervalCount + 1}, (_, index) => first + index * step);
}

export function countDaysBetween(first: EstimatePoint, last: EstimatePoint): number {
  return differenceInCalendarDays(parseISO(last.localDate), parseISO(first.localDate));
}

export function getPlotY(area: PlotArea, value: number): number {
  const fraction = (value - area.minimum) / (area.maximum - area.minimum);
  return area.bottom - fraction * (area.bottom - area.top);
}

/** Spaces `points` by date. A single point is centred. */
export function plotPoints(points: EstimatePoint[], area: PlotArea): Point[] {
  const [first, last] = [points.at(0), points.at(-1)];
  if (!first || !last) {
    return [];
  }
  const dayCount = countDaysBetween(first, last);
  return points.map(point => {
    const fraction = dayCount === 0 ? 0.5 : countDaysBetween(first, point) / dayCount;
    return {x: area.left + fraction * (area.right - area.left), y: getPlotY(area, point.value)};
  });
}
