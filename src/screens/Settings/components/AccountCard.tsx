import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Profile} from '../../../api/profile';
import {getActivePlan, useSubscription} from '../../../api/subscription';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {IconTile} from '../../../components/atoms/IconTile';
import {Column, Row} from '../../../components/atoms/Layout';
import {Skeleton} from '../../../components/atoms/Skeleton';
import {Text} from '../../../components/atoms/Text';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {describeSubscription} from '../../../utils/describeSubscription';
import {formatDate} from '../../../utils/formatDate';

const PLAN_SUMMARY_HEIGHT = 66;

export function AccountCard({profile}: {profile: Profile}): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const {data: subscription, isPending} = useSubscription();
  const summary = subscription && describeSubscription(subscription);
  const hasPlan = subscription !== undefined && getActivePlan(subscription) !== null;

  return (
    <HeroCard gap="md" padding="lg">
      <Row gap="md">
        <IconTile icon={User} tone="accent" />
        <Column flex={1}>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {profile.email ?? t('settings.anonymousAccount')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('settings.memberSince', {date: formatDate(profile.createdAt)})}
          </Text>
        </Column>
      </Row>
      {isPending && <Skeleton height={PLAN_SUMMARY_HEIGHT} />}
      {summary && (
        <Card variant="translucent" padding="md">
          <Text variant="label">{summary.title}</Text>
          <Text variant="caption" color="textSecondary">
            {summary.detail}
          </Text>
        </Card>
      )}
      <Button
        size="medium"
        variant={hasPlan ? 'soft' : 'primary'}
        label={hasPlan ? t('settings.managePlan') : t('common:actions.seePlans')}
        onPress={() => navigation.navigate('Plans')}
      />
    </HeroCard>
  );
}
