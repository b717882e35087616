import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '../../theme/useTheme';

export function Spinner(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // The native ActivityIndicator ignores `aria-label`.
  return (
    <ActivityIndicator accessible accessibilityLabel={t('loading')} color={colors.textSecondary} />
  );
}
