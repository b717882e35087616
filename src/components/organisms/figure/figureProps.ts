import type {Schemas} from '../../../api/types';

export interface FigureProps {
  figure: Schemas['Figure'];
  /** The available width in points. */
  width: number;
}
