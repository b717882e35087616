import type {ReactElement} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';

import type {ScenePalette} from './palette';

export function TestScene({paper, muted, accent, onAccent}: ScenePalette): ReactElement {
  return (
    <>
      <Rect x={44} y={18} width={72} height={92} rx={11} fill={paper} />
      <Circle cx={62} cy={44} r={5} fill={accent} />
      <Circle cx={62} cy={64} r={5} />
      <Circle cx={62} cy={84} r={5} />
      <Path d="M76 44h26M76 64h26M76 84h18" stroke={muted} strokeWidth={5} />
      <Circle cx={119} cy={96} r={18} fill={accent} stroke="none" />
      <Path d="M115 89l11 7-11 7z" fill={onAccent} stroke={onAccent} />
    </>
  );
}

export function WordsScene({
  paper,
  muted,
  accent,
  accentSoft,
  onAccent,
}: ScenePalette): ReactElement {
  return (
    <>
      <Rect
        x={38}
        y={26}
        width={60}
        height={78}
        rx={11}
        fill={accentSoft}
        transform="rotate(-12 68 65)"
      />
      <Rect x={56} y={24} width={62} height={82} rx={11} fill={paper} />
      <Path d="M76 67l11-27 11 27M80 58h14" strokeWidth={3.5} />
      <Path d="M72 81h30M79 92h16" stroke={muted} strokeWidth={5} />
      <Circle cx={121} cy={99} r={16} fill={accent} stroke="none" />
      <Path d="M114 99l5 5 9-10" stroke={onAccent} strokeWidth={3} />
    </>
  );
}

export function ConversationScene({paper, muted, accent, onAccent}: ScenePalette): ReactElement {
  return (
    <>
      <Path
        d="M40 22h52a12 12 0 0 1 12 12v22a12 12 0 0 1-12 12H31a3 3 0 0 1-3-3V34a12 12 0 0 1 12-12z"
        fill={paper}
      />
      <Path d="M44 39h44M44 51h26" stroke={muted} strokeWidth={5} />
      <Path
        d="M74 60h48a12 12 0 0 1 12 12v31a3 3 0 0 1-3 3H74a12 12 0 0 1-12-12V72a12 12 0 0 1 12-12z"
        fill={accent}
        stroke="none"
      />
      <Path
        d="M78 80v6M86 75v16M94 71v24M102 78v10M110 74v18M118 80v6"
        stroke={onAccent}
        strokeWidth={3}
      />
    </>
  );
}

export function MicrophoneScene({paper, muted, accent}: ScenePalette): ReactElement {
  return (
    <>
      <Rect x={63} y={18} width={34} height={60} rx={17} fill={paper} />
      <Path d="M74 37h12M74 48h12M74 59h12" stroke={muted} strokeWidth={4} />
      <Path d="M52 60a28 28 0 0 0 56 0M80 88v18M65 107h30" />
      <Path d="M39 40v28M28 48v12M121 36v36M132 46v16" stroke={accent} strokeWidth={5} />
    </>
  );
}

export function ProgressScene({
  paper,
  muted,
  accent,
  accentSoft,
  onAccent,
}: ScenePalette): ReactElement {
  return (
    <>
      <Rect x={32} y={30} width={92} height={74} rx={11} fill={paper} />
      <Rect x={47} y={76} width={14} height={16} rx={4} fill={muted} stroke="none" />
      <Rect x={70} y={64} width={14} height={28} rx={4} fill={accentSoft} stroke="none" />
      <Rect x={93} y={52} width={14} height={40} rx={4} fill={accent} stroke="none" />
      <Circle cx={124} cy={32} r={16} fill={accent} stroke="none" />
      <Path d="M118 38l12-12M121 26h9v9" stroke={onAccent} strokeWidth={3} />
    </>
  );
}

export function MediaScene({paper, muted, accent, onAccent}: ScenePalette): ReactElement {
  return (
    <>
      <Rect x={28} y={26} width={104} height={76} rx={11} fill={paper} />
      <Circle cx={80} cy={56} r={17} fill={accent} stroke="none" />
      <Path d="M76 49l11 7-11 7z" fill={onAccent} stroke={onAccent} />
      <Path d="M46 87h18M100 87h14" stroke={muted} strokeWidth={5} />
      <Path d="M73 87h18" stroke={accent} strokeWidth={5} />
    </>
  );
}

export function SuccessScene({paper, muted, accent}: ScenePalette): ReactElement {
  return (
    <>
      <Path d="M56 34H42v8a16 16 0 0 0 16 16M104 34h14v8a16 16 0 0 1-16 16M80 78v16" />
      <Path d="M56 24h48v30a24 24 0 0 1-48 0z" fill={paper} />
      <Rect x={60} y={94} width={40} height={13} rx={5} fill={paper} />
      <Path
        d="M80 38l3.5 7.5 8 1-6 5.5 1.6 8-7.1-4-7.1 4 1.6-8-6-5.5 8-1z"
        fill={accent}
        stroke={accent}
      />
      <Path d="M32 72v10M27 77h10M130 16v10M125 21h10" stroke={accent} strokeWidth={3} />
      <Circle cx={122} cy={80} r={3} fill={muted} stroke="none" />
    </>
  );
}
