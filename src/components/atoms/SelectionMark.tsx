import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';

import {sizes} from '../../theme/metrics';
import {Icon} from './Icon';

/** The decorative ring or check mark of an option. The option itself exposes the checked state. */
export function SelectionMark({isSelected}: {isSelected: boolean}): ReactElement {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      size={sizes.iconLarge}
      color={isSelected ? 'text' : 'textSecondary'}
    />
  );
}
