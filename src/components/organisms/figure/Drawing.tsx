import type {ReactElement} from 'react';
import Svg, {Circle, G, Polygon, Polyline, Rect} from 'react-native-svg';

import type {Schemas} from '../../../api/types';
import {typography} from '../../../theme/typography';
import {useTheme} from '../../../theme/useTheme';
import {formatPoints, type Point} from './chartGeometry';
import {getArrowhead, getCentroid, pairCoordinates, wrapLabel} from './drawingGeometry';
import type {FigureProps} from './figureProps';
import {FigureText} from './FigureText';

const CANVAS_WIDTH = 100;
const MAX_WIDTH = 420;
const CHARACTER_WIDTH_UNITS = 2.2;
const FONT_SIZE_UNITS = 3.8;
const LINE_HEIGHT_RATIO = 1.15;
const MARKER_RADIUS = 11;
const STROKE_WIDTH = 1.5;

type Shape = Schemas['Shape'];

type DrawingProps = FigureProps & {
  /** The question number of the marker labelled "1". */
  firstNumber: number;
};

export function Drawing({figure, width, firstNumber}: DrawingProps): ReactElement {
  const scale = Math.min(width, MAX_WIDTH) / CANVAS_WIDTH;
  const shapes = figure.shapes.map(shape =>
    shape.type === 'marker' && /^\d+$/.test(shape.label)
      ? {...shape, label: String(firstNumber + Number(shape.label) - 1)}
      : shape,
  );
  return (
    <Svg width={CANVAS_WIDTH * scale} height={figure.height * scale}>
      {shapes.map((shape, index) => (
        <G key={index}>
          <ShapeOutline shape={shape} scale={scale} />
          {shape.label !== '' && <ShapeLabel shape={shape} scale={scale} />}
        </G>
      ))}
    </Svg>
  );
}

function ShapeOutline({shape, scale}: {shape: Shape; scale: number}) {
  const {colors, tones} = useTheme();
  const fills = {
    none: 'none',
    neutral: tones.neutral.background,
    green: tones.success.background,
    blue: tones.info.background,
    orange: tones.warning.background,
  };
  const paint = {
    fill: fills[shape.fill],
    stroke: colors.textSecondary,
    strokeWidth: STROKE_WIDTH,
    strokeDasharray: shape.isDashed ? [5, 5] : undefined,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const coordinates = shape.coordinates.map(coordinate => coordinate * scale);
  const [x, y, width, height] = coordinates;
  const points = pairCoordinates(coordinates);
  switch (shape.type) {
    case 'rectangle':
      return <Rect x={x} y={y} width={width} height={height} rx={2} {...paint} />;
    case 'circle':
      return <Circle cx={x} cy={y} r={coordinates[2]} {...paint} />;
    case 'polygon':
      return <Polygon points={formatPoints(points)} {...paint} />;
    case 'line':
      return <Polyline points={formatPoints(points)} {...paint} fill="none" />;
    case 'arrow':
      return (
        <>
          <Polyline points={formatPoints(points)} {...paint} fill="none" />
          <Polygon points={formatPoints(getArrowhead(points))} fill={colors.textSecondary} />
        </>
      );
    case 'marker':
      return <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={colors.inverse} />;
    case 'text':
      return null;
  }
}

function ShapeLabel({shape, scale}: {shape: Shape; scale: number}) {
  const fontSize = Math.max(FONT_SIZE_UNITS * scale, typography.badge.fontSize);
  const widthUnits = (shape.type === 'rectangle' && shape.coordinates[2]) || CANVAS_WIDTH;
  const lines = wrapLabel(shape.label, widthUnits / CHARACTER_WIDTH_UNITS);
  const {x, y} = getCenter(shape);
  return lines.map((line, index) => (
    <FigureText
      key={index}
      x={x * scale}
      y={y * scale + (index - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT_RATIO}
      color={shape.type === 'marker' ? 'onInverse' : 'text'}
      fontSize={fontSize}
    >
      {line}
    </FigureText>
  ));
}

function getCenter({type, coordinates}: Shape): Point {
  const [x = 0, y = 0, width = 0, height = 0] = coordinates;
  return type === 'rectangle'
    ? {x: x + width / 2, y: y + height / 2}
    : getCentroid(pairCoordinates(coordinates));
}
