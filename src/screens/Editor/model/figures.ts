import type {Schemas} from '../../../api/types';

/** A new figure has nothing to draw, and a chart whose values are all zero has no scale. */
export function isDrawable(figure: Schemas['Figure'] | null): boolean {
  if (figure?.type === 'drawing') {
    return figure.shapes.length > 0;
  }
  return figure?.series[0]?.values.some(value => value !== 0) ?? false;
}
