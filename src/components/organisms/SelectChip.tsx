import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';

import {Chip} from '../atoms/Chip';
import type {IconComponent} from '../atoms/Icon';
import type {SelectProps} from '../molecules/selectOption';
import {OptionSheet} from './OptionSheet';

/** A chip that shows the selected option and opens an `OptionSheet`. */
export function SelectChip<Value>({
  icon,
  ...props
}: SelectProps<Value> & {icon?: IconComponent}): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = props.options.find(option => option.value === props.value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? props.label}
        aria-label={selectedOption && `${props.label}: ${selectedOption.label}`}
        icon={icon}
        trailingIcon={icon ? undefined : ChevronDown}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet {...props} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
