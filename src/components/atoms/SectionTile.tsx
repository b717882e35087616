import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sigma from 'lucide-react-native/icons/sigma';
import WholeWord from 'lucide-react-native/icons/whole-word';
import type {ReactElement} from 'react';

import type {Section} from '../../utils/sections';
import type {IconComponent} from './Icon';
import {IconTile} from './IconTile';

export const SECTION_ICONS: Record<Section, IconComponent> = {
  listening: Headphones,
  reading: BookOpen,
  speaking: Mic,
  writing: PenLine,
  verbal: BookA,
  quant: Sigma,
  interview: MessagesSquare,
  vocabulary: WholeWord,
};

export function SectionTile({section, size}: {section: Section; size?: number}): ReactElement {
  return <IconTile icon={SECTION_ICONS[section]} tone={section} size={size} />;
}
