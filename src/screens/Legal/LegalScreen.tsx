import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/atoms/Card';
import {Column} from '../../components/atoms/Layout';
import {Text} from '../../components/atoms/Text';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/types';

export function LegalScreen({route}: RootScreenProps<'Legal'>): ReactElement {
  const {t} = useTranslation('account');
  const {document} = route.params;
  return (
    <StackScreen title={t(`legal.${document}.title`)}>
      <Card variant="accent" gap="sm">
        <Text variant="label">{t(`legal.${document}.summary`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`legal.${document}.revision`)}
        </Text>
      </Card>
      <Card gap="xl">
        {t(`legal.${document}.sections`, {returnObjects: true}).map(({heading, text}) => (
          <Column key={heading} gap="xs">
            <Text role="heading" variant="label">
              {heading}
            </Text>
            <Text selectable color="textSecondary">
              {text}
            </Text>
          </Column>
        ))}
      </Card>
    </StackScreen>
  );
}
