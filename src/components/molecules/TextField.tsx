import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps, View} from 'react-native';

import {createStyles} from '../../theme/createStyles';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconComponent} from '../atoms/Icon';
import {IconButton} from '../atoms/IconButton';
import {MAX_FONT_SCALE} from '../atoms/Text';
import {FieldFrame, type FieldProps, useFieldStyles} from './FieldFrame';

export type TextFieldProps = FieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    icon?: IconComponent;
    /** Masks the text and adds a button that reveals it. */
    isPassword?: boolean;
    trailing?: ReactNode;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  isPassword = false,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputProps.style]}
        />
        {isPassword && (
          <IconButton
            variant="ghost"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({colors, fonts, spacing, typography}) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.label.fontSize,
  },
  multiline: {
    minHeight: 140,
    paddingVertical: spacing.md,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
}));
