import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {usePlatformSignIn} from '../../api/auth';
import {getErrorMessage} from '../../i18n/errorMessages';
import {useServices} from '../../services/ServicesContext';
import {Divider} from '../atoms/Divider';
import {Column, Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';
import {Notice} from '../molecules/Notice';
import {ProviderButton} from '../molecules/ProviderButton';

export function PlatformSignInButtons(): ReactElement | null {
  const {t} = useTranslation('auth');
  const {providers} = useServices().platformSignIn;
  const signIn = usePlatformSignIn();

  if (providers.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <Row gap="md">
        <Divider style={styles.divider} />
        <Text variant="caption" color="textSecondary">
          {t('providers.divider')}
        </Text>
        <Divider style={styles.divider} />
      </Row>
      {signIn.isError && <Notice tone="error" message={getErrorMessage(signIn.error)} />}
      {providers.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={signIn.isPending && signIn.variables === provider}
          isDisabled={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({divider: {flex: 1}});
