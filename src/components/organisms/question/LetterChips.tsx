import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme/metrics';
import {Card} from '../../atoms/Card';
import {Chip} from '../../atoms/Chip';
import {Divider} from '../../atoms/Divider';
import {Row} from '../../atoms/Layout';
import type {SelectProps} from '../../molecules/selectOption';

type MapBlank = SelectProps<number> & {title: string};

/** One set of letters serves every blank, so that the map stays in view while the audio plays. */
export function MapBlanks({blanks}: {blanks: MapBlank[]}): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedBlank = blanks[selectedIndex];

  function selectLetter(choice: number) {
    selectedBlank?.onChange(choice);
    setSelectedIndex(Math.min(selectedIndex + 1, blanks.length - 1));
  }

  return (
    <Card padding="md" gap="xs">
      <Row wrap style={styles.chips}>
        {blanks.map(({title, options, value}, index) => (
          <Chip
            key={index}
            label={`${title}: ${options.find(option => option.value === value)?.label ?? '?'}`}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </Row>
      <Divider />
      {selectedBlank && <LetterChips {...selectedBlank} onChange={selectLetter} />}
    </Card>
  );
}

export function LetterChips({label, options, value, onChange}: SelectProps<number>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} wrap style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

// A chip's touch target already separates the rows.
const styles = StyleSheet.create({chips: {columnGap: spacing.sm}});
