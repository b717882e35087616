const TARGET_INTERVAL_COUNT = 5;
const ROUND_STEP_FACTORS = [1, 2, 2.5, 5, 10];

/** Returns round, evenly spaced axis values that cover zero and every one of `values`. */
export function getAxisTicks(values: number[]): number[] {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, ...values);
  if (minimum === maximum) {
    return [0, 1];
  }
  const roughStep = (maximum - minimum) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude * (ROUND_STEP_FACTORS.find(factor => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  const tickCount = Math.ceil(maximum / step) - firstIndex + 1;
  return Array.from({length: tickCount}, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

export function formatChartValue(value: number): string {
  return value.toLocaleString('en-GB');
}

export interface Point {
  x: number;
  y: number;
}

/** `fraction` is the share of a full turn, clockwise from the top. The centre is the origin. */
function getCirclePoint(radius: number, fraction: number): Point {
  const angle = 2 * Math.PI * fraction;
  return {x: radius * Math.sin(angle), y: -radius * Math.cos(angle)};
}

/** Returns the SVG path of a sector. Two arcs are needed because one cannot draw a full circle. */
export function getSectorPath(radius: number, startFraction: number, endFraction: number): string {
  const start = getCirclePoint(radius, startFraction);
  const arcs = [(startFraction + endFraction) / 2, endFraction].map(fraction => {
    const {x, y} = getCirclePoint(radius, fraction);
    return `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  });
  return `M0 0L${start.x} ${start.y}${arcs.join('')}Z`;
}

export function formatPoints(points: Point[]): string {
  return points.map(({x, y}) => `${x},${y}`).join(' ');
}
