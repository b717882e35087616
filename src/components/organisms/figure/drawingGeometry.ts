import {sumValues} from '../../../utils/sumValues';
import type {Point} from './chartGeometry';

const ARROWHEAD_LENGTH = 9;
const ARROWHEAD_HALF_ANGLE = Math.PI / 7;

export function pairCoordinates(coordinates: number[]): Point[] {
  return coordinates.flatMap((x, index) => {
    const y = coordinates[index + 1];
    return index % 2 === 0 && y !== undefined ? [{x, y}] : [];
  });
}

export function getCentroid(points: Point[]): Point {
  return {
    x: sumValues(points.map(({x}) => x)) / points.length,
    y: sumValues(points.map(({y}) => y)) / points.length,
  };
}

/** Returns the corners of a triangle at the last of `points`, directed along the last segment. */
export function getArrowhead(points: Point[]): Point[] {
  const [tail, tip] = points.slice(-2);
  if (!tail || !tip) {
    return [];
  }
  const direction = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const corners = [direction - ARROWHEAD_HALF_ANGLE, direction + ARROWHEAD_HALF_ANGLE].map(
    angle => ({
      x: tip.x - ARROWHEAD_LENGTH * Math.cos(angle),
      y: tip.y - ARROWHEAD_LENGTH * Math.sin(angle),
    }),
  );
  return [tip, ...corners];
}

/** Breaks `label` at spaces into lines of at most `maxLength` characters. SVG text never wraps. */
export function wrapLabel(label: string, maxLength: number): string[] {
  return label.split(/\s+/).reduce<string[]>((lines, word) => {
    const extendedLine = `${lines.at(-1)} ${word}`;
    return lines.length > 0 && extendedLine.length <= maxLength
      ? [...lines.slice(0, -1), extendedLine]
      : [...lines, word];
  }, []);
}
