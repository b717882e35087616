import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Layers from 'lucide-react-native/icons/layers';
import type {ReactElement} from 'react';

import type {Schemas} from '../../api/types';
import {IconTile} from './IconTile';
import {SectionTile} from './SectionTile';

type ItemTileProps = {item: Pick<Schemas['ItemSummary'], 'kind' | 'section'>; size?: number};

export function ItemTile({item: {kind, section}, size}: ItemTileProps): ReactElement {
  if (kind === 'deck' || kind === 'clip') {
    return (
      <IconTile icon={kind === 'deck' ? Layers : Clapperboard} tone="vocabulary" size={size} />
    );
  }
  return section ? (
    <SectionTile section={section} size={size} />
  ) : (
    <IconTile icon={ClipboardCheck} tone="accent" size={size} />
  );
}
