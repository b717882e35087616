import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Subscription} from '../../../api/subscription';
import {Badge} from '../../../components/atoms/Badge';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {useManageSubscription} from '../../../hooks/useManageSubscription';
import {useServices} from '../../../services/ServicesContext';
import {describeSubscription} from '../../../utils/describeSubscription';

export function CurrentPlanCard({subscription}: {subscription: Subscription}): ReactElement {
  const {t} = useTranslation('account');
  const {billing} = useServices();
  const manageAction = useManageSubscription(subscription.store ?? billing.store);
  const {title, detail} = describeSubscription(subscription);
  const isInGrace = subscription.status === 'grace';
  return (
    <Card variant="translucent" gap="md">
      <Column gap="xs">
        <Row wrap gap="sm" justify="space-between">
          <Text variant="label">{title}</Text>
          <Badge
            tone={isInGrace ? 'warning' : 'success'}
            label={t(isInGrace ? 'subscription.status.grace' : 'subscription.status.active')}
          />
        </Row>
        <Text color="textSecondary">{detail}</Text>
      </Column>
      <Button variant={isInGrace ? 'primary' : 'secondary'} size="medium" {...manageAction} />
    </Card>
  );
}
