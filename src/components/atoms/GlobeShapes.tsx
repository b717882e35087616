import type {ReactElement} from 'react';
import {Circle, Ellipse, G, Path} from 'react-native-svg';

import {brandColors} from '../../theme/colors';

/** A wireframe globe of radius 120, centred on the origin of the enclosing SVG group. */
export function GlobeGrid(): ReactElement {
  return (
    <G fill="none" stroke={brandColors.white} strokeOpacity={0.13} strokeWidth={1.2}>
      <Circle r={120} fill={brandColors.white} fillOpacity={0.04} />
      <Ellipse rx={42} ry={120} />
      <Ellipse rx={90} ry={120} />
      <Path d="M-120 0H120M-104-60Q0-42 104-60M-104 60Q0 42 104 60" />
    </G>
  );
}

type FlightPathProps = {
  pathData: string;
  /** Moves the aeroplane from the origin, where it points up. */
  planeTransform: string;
};

export function FlightPath({pathData, planeTransform}: FlightPathProps): ReactElement {
  return (
    <>
      <Path
        d={pathData}
        fill="none"
        stroke={brandColors.lime}
        strokeWidth={2.4}
        strokeDasharray="2 8"
        strokeLinecap="round"
      />
      <Path
        transform={planeTransform}
        d="M0-18c2 0 3 3 3 6v6L17 3v4L3 3v8l5 4v3l-8-2-8 2v-3l5-4V3l-14 4V3l14-9v-6c0-3 1-6 3-6z"
        fill={brandColors.paleLime}
        stroke={brandColors.paleLime}
        strokeLinejoin="round"
      />
    </>
  );
}
