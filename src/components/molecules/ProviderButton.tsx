import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable} from 'react-native';

import type {IdentityProvider} from '../../services/PlatformSignIn';
import {createStyles} from '../../theme/createStyles';
import {providerButtonColors} from '../../theme/providerColors';
import {useTheme} from '../../theme/useTheme';
import {ProviderLogo} from '../atoms/ProviderLogo';
import {Text} from '../atoms/Text';

type ProviderButtonProps = {
  provider: IdentityProvider;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

/** Not a `Button`: Apple and Google prescribe the colours, logo and font. */
export function ProviderButton({
  provider,
  isLoading,
  isDisabled,
  onPress,
}: ProviderButtonProps): ReactElement {
  const {t} = useTranslation('auth');
  const {scheme} = useTheme();
  const styles = useStyles();
  const {background, border, content} = providerButtonColors[provider][scheme];
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.button,
        {backgroundColor: background, borderColor: border},
        pressed && styles.pressed,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={content} />
      ) : (
        <ProviderLogo provider={provider} appleColor={content} />
      )}
      <Text variant="label" font="system" align="center" style={[styles.label, {color: content}]}>
        {t(`providers.${provider}`)}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({opacities, radii, sizes, spacing}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: sizes.border,
    borderRadius: radii.capsule,
  },
  pressed: {opacity: opacities.pressed},
  label: {flexShrink: 1},
}));
