import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {createStyles} from '../../theme/createStyles';
import {Chip} from '../atoms/Chip';
import type {SelectProps} from './selectOption';

/** A single-choice row of chips that scrolls to the edges of the screen. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {marginHorizontal: -spacing.gutter},
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
}));
