import {type ReactElement, type Ref, useState} from 'react';
import {
  Pressable,
  type StyleProp,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/useTheme';
import {MAX_FONT_SCALE, Text} from '../../atoms/Text';
import {useStatusStyles} from './answerStatus';
import {useBlankStyles} from './BlankSlot';

/** The exams give no help with spelling. */
export const UNASSISTED_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
} as const satisfies TextInputProps;

const MAX_ANSWER_LENGTH = 60;

export type AnswerInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  value: string;
  /** The question number at the start of the field. */
  marker?: string;
  containerStyle?: StyleProp<ViewStyle>;
  /** Called for a press on the marker, the padding or the `hitSlop` area. */
  onContainerPress?: () => void;
};

/** A single-line field for a typed blank or a number. */
export function AnswerInput({
  marker,
  containerStyle,
  onContainerPress,
  hitSlop,
  style,
  ...inputProps
}: AnswerInputProps): ReactElement {
  const {scheme} = useTheme();
  const styles = useStyles();
  const blankStyles = useBlankStyles();
  const statusStyles = useStatusStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fillStyle = inputProps.value === '' ? blankStyles.empty : statusStyles.selected;
  return (
    // The container takes `hitSlop`, because Android's TextInput ignores it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      hitSlop={hitSlop}
      onPress={onContainerPress}
      style={[
        blankStyles.slot,
        blankStyles.interactive,
        fillStyle,
        isFocused && styles.focused,
        containerStyle,
      ]}
    >
      {marker !== undefined && (
        <Text aria-hidden variant="badge" color="textSecondary">
          {marker}
        </Text>
      )}
      <TextInput
        {...UNASSISTED_INPUT_PROPS}
        autoCapitalize="none"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_ANSWER_LENGTH}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({colors, fonts, typography}) => ({
  focused: {borderColor: colors.text, boxShadow: `0 0 0 2px ${colors.accent}`},
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: typography.label.fontSize,
  },
}));
