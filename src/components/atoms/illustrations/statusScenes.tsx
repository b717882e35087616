import type {ReactElement} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';

import type {ScenePalette} from './palette';

const CLOUD_PATH = 'M50 90a20 20 0 0 1-3-39.8 31 31 0 0 1 60-3A21.5 21.5 0 0 1 108 90z';

export function SearchScene({paper, muted, accent, accentSoft}: ScenePalette): ReactElement {
  return (
    <>
      <Rect x={38} y={20} width={68} height={86} rx={11} fill={paper} />
      <Path d="M53 40h38M53 54h22M53 68h14" stroke={muted} strokeWidth={5} />
      <Path d="M117 94l14 14" strokeWidth={7} />
      <Circle cx={101} cy={78} r={21} fill={accentSoft} />
      <Path d="M89 77a12 12 0 0 1 11-11" stroke={accent} strokeWidth={4} />
    </>
  );
}

export function OfflineScene({paper, muted, accent, onAccent}: ScenePalette): ReactElement {
  return (
    <>
      <Path d={CLOUD_PATH} fill={paper} />
      <Path
        d="M60 59a26 26 0 0 1 36 0M68 68a14 14 0 0 1 20 0M78 77v.1"
        stroke={muted}
        strokeWidth={5}
      />
      <Circle cx={116} cy={91} r={17} fill={accent} stroke="none" />
      <Path d="M110 85l12 12M122 85l-12 12" stroke={onAccent} strokeWidth={3} />
    </>
  );
}

export function DownloadScene({paper, accent, onAccent}: ScenePalette): ReactElement {
  return (
    <>
      <Path d={CLOUD_PATH} fill={paper} />
      <Circle cx={80} cy={88} r={20} fill={accent} stroke="none" />
      <Path d="M80 79v18M72 90l8 8 8-8" stroke={onAccent} strokeWidth={3} />
    </>
  );
}

export function ErrorScene({
  paper,
  muted,
  accent,
  accentSoft,
  onAccent,
}: ScenePalette): ReactElement {
  return (
    <>
      <Path
        d="M22 100c14 8 32 2 28-9s-20 0-8 8c7 4 16-4 22-14"
        stroke={muted}
        strokeWidth={3}
        strokeDasharray={[1, 6]}
      />
      <Path d="M70 60l3 22 14-14" fill={accentSoft} />
      <Path d="M128 20L46 48l24 12 34 18z" fill={paper} />
      <Path d="M128 20L70 60" />
      <Circle cx={116} cy={96} r={16} fill={accent} stroke="none" />
      <Path d="M116 88v9M116 104v.1" stroke={onAccent} strokeWidth={3.5} />
    </>
  );
}

export function LockedScene({paper, accent, onAccent}: ScenePalette): ReactElement {
  return (
    <>
      <Path d="M60 54V40a20 20 0 0 1 40 0v14" />
      <Rect x={44} y={54} width={72} height={54} rx={11} fill={paper} />
      <Circle cx={80} cy={81} r={15} fill={accent} stroke="none" />
      <Circle cx={80} cy={78} r={3} fill={onAccent} stroke={onAccent} />
      <Path d="M80 80v8" stroke={onAccent} strokeWidth={3.5} />
      <Path d="M124 28v12M118 34h12M34 40v8M30 44h8" stroke={accent} strokeWidth={3} />
    </>
  );
}

export function PendingScene({paper, accent, accentSoft}: ScenePalette): ReactElement {
  return (
    <>
      <Path
        d="M56 22v12c0 14 18 20 18 30S56 80 56 94v12h48V94c0-14-18-20-18-30s18-16 18-30V22z"
        fill={paper}
      />
      <Path d="M66 39h28L80 54z" fill={accentSoft} stroke={accentSoft} />
      <Path d="M64 99c0-9 10-13 16-18 6 5 16 9 16 18z" fill={accent} stroke={accent} />
      <Path d="M49 22h62M49 106h62" strokeWidth={5} />
      <Path d="M126 50v10M121 55h10M34 70v8M30 74h8" stroke={accent} strokeWidth={3} />
    </>
  );
}
