import {type ReactElement, useEffect, useRef, useState} from 'react';
import {type LayoutRectangle, ScrollView, View} from 'react-native';

import {useReducedMotion} from '../../hooks/useReducedMotion';
import {createStyles} from '../../theme/createStyles';
import {Chip} from '../atoms/Chip';
import type {SelectProps} from './selectOption';

/** A single-choice row of chips that spans the screen and scrolls the selected one into view. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [rowWidth, setRowWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[String(value)];

  useEffect(() => {
    if (selectedCenter !== undefined && rowWidth > 0) {
      const x = Math.max(selectedCenter - rowWidth / 2, 0);
      scrollRef.current?.scrollTo({x, animated: !isMotionReduced});
    }
  }, [isMotionReduced, rowWidth, selectedCenter]);

  function saveChipCenter(chipValue: Value, {x, width}: LayoutRectangle) {
    setChipCenters(centers => ({...centers, [String(chipValue)]: x + width / 2}));
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.container}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
      >
        {options.map(option => (
          <View
            key={String(option.value)}
            onLayout={event => saveChipCenter(option.value, event.nativeEvent.layout)}
          >
            <Chip
              role="radio"
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {marginHorizontal: -spacing.gutter},
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
}));
