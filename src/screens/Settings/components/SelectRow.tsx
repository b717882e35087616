import {type ReactElement, useState} from 'react';

import {ListRow, type ListRowProps} from '../../../components/molecules/ListRow';
import type {SelectProps} from '../../../components/molecules/selectOption';
import {OptionSheet} from '../../../components/organisms/OptionSheet';

type SelectRowProps<Value> = SelectProps<Value> & Pick<ListRowProps, 'icon' | 'tone'>;

export function SelectRow<Value>({
  icon,
  tone,
  ...selectProps
}: SelectRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {label, options, value} = selectProps;
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...selectProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
