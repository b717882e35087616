import BookOpen from 'lucide-react-native/icons/book-open';
import Play from 'lucide-react-native/icons/play';

import type {Schemas} from '../../api/types';
import type {Playback} from '../../audio/Playback';
import type {ButtonAction} from '../../components/atoms/Button';
import {i18n} from '../../i18n';

const t = i18n.getFixedT(null, 'tests', 'review');

export interface EvidenceSources {
  lines: Schemas['TrackLine'][];
  playback: Playback;
  paragraphs: string[];
  showParagraph: (paragraphIndex: number) => void;
}

/** Returns the action that plays or shows the quotation `evidence`, if a source contains it. */
export function createEvidenceAction(
  evidence: string,
  {lines, playback, paragraphs, showParagraph}: EvidenceSources,
): ButtonAction | undefined {
  const {startMs, endMs} = lines.find(({text}) => text.includes(evidence)) ?? {};
  if (startMs != null) {
    return {label: t('playLine'), icon: Play, onPress: () => playback.playRange(startMs, endMs)};
  }
  const paragraphIndex = paragraphs.findIndex(paragraph => paragraph.includes(evidence));
  return paragraphIndex < 0
    ? undefined
    : {label: t('showInPassage'), icon: BookOpen, onPress: () => showParagraph(paragraphIndex)};
}
