import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';

import {Logo} from '../components/atoms/Logo';
import {Pulse} from '../components/atoms/Pulse';
import {ErrorState} from '../components/molecules/ErrorState';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/useTheme';

const LOGO_SIZE = 72;

type StartupViewProps = {error: unknown; onRetry: () => void};

/** Fills the screen until the app knows which flow to open. */
export function StartupView({error, onRetry}: StartupViewProps): ReactElement {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <View accessible role="progressbar" aria-label={t('loading')} style={styles.logo}>
          <Pulse>
            <Logo size={LOGO_SIZE} />
          </Pulse>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  container: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.background,
  },
  logo: {alignSelf: 'center'},
}));
