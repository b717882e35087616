import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {createStyles} from '../../theme/createStyles';
import {Icon, type IconComponent} from '../atoms/Icon';
import {IconButton} from '../atoms/IconButton';
import {Text} from '../atoms/Text';
import {FieldFrame, useFieldStyles, type FieldProps} from './FieldFrame';

type PickerFieldProps = FieldProps & {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  onPress: () => void;
  onClear?: () => void;
};

/** A form field that opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const {t} = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const {label, error} = fieldProps;
  const text = valueText ?? placeholder ?? t('field.choose');
  const isClearable = onClear !== undefined && valueText !== undefined;
  return (
    <FieldFrame {...fieldProps}>
      <View style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}>
        <Pressable
          role="button"
          aria-label={`${label}: ${text}`}
          onPress={onPress}
          style={({pressed}) => [styles.button, pressed && styles.pressed]}
        >
          {icon && <Icon icon={icon} color="textSecondary" />}
          <Text
            variant="label"
            weight="regular"
            color={valueText === undefined ? 'textSecondary' : 'text'}
            style={styles.value}
          >
            {text}
          </Text>
          {!isClearable && <Icon icon={ChevronDown} color="textSecondary" />}
        </Pressable>
        {isClearable && (
          <IconButton
            variant="ghost"
            icon={X}
            label={t('field.clearValue', {label})}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({opacities, spacing}) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  pressed: {opacity: opacities.pressed},
  value: {flex: 1},
}));
