import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {Column, Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';
import {TextButton} from '../atoms/TextButton';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks({caption}: {caption?: string}): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <Column>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
      <Row wrap gap="xl" justify="center">
        {DOCUMENTS.map(document => (
          <TextButton
            key={document}
            label={t(`legal.${document}.title`)}
            color="textSecondary"
            onPress={() => navigation.navigate('Legal', {document})}
          />
        ))}
      </Row>
    </Column>
  );
}
