import type {ReactElement} from 'react';
import {Switch} from 'react-native';

import {useTheme} from '../../theme/useTheme';
import {ListRow, type ListRowProps} from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const {brandColors, colors, spacing} = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={spacing.md}
          trackColor={{false: colors.borderStrong, true: colors.accent}}
          thumbColor={brandColors.white}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}
