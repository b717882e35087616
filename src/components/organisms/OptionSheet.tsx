import type {ReactElement} from 'react';

import {Card} from '../atoms/Card';
import {Icon} from '../atoms/Icon';
import {Column} from '../atoms/Layout';
import {SelectionMark} from '../atoms/SelectionMark';
import {ListRow} from '../molecules/ListRow';
import type {SelectProps} from '../molecules/selectOption';
import {BottomSheet} from './BottomSheet';

type OptionSheetProps<Value> = SelectProps<Value> & {isVisible: boolean; onClose: () => void};

/** A single-choice list in a bottom sheet that closes on selection. */
export function OptionSheet<Value>({
  isVisible,
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={label} onClose={onClose}>
      <Column role="radiogroup" aria-label={label} gap="sm">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Card
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              variant={isSelected ? 'selected' : 'default'}
              padding="none"
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            >
              <ListRow
                title={option.label}
                subtitle={option.description}
                leading={option.icon && <Icon icon={option.icon} />}
                trailing={<SelectionMark isSelected={isSelected} />}
              />
            </Card>
          );
        })}
      </Column>
    </BottomSheet>
  );
}
