import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Icon} from '../../../components/atoms/Icon';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import type {Plan} from '../../../services/Billing';
import {isFullPlan} from '../planOffers';

const BENEFITS = [
  {key: 'material', needsFullPlan: false},
  {key: 'feedback', needsFullPlan: false},
  {key: 'mocks', needsFullPlan: true},
  {key: 'interviews', needsFullPlan: true},
] as const;

export function PlanBenefits({plan}: {plan: Plan}): ReactElement {
  const {t} = useTranslation('account');
  return (
    <Column gap="sm">
      {BENEFITS.map(({key, needsFullPlan}) => {
        const isIncluded = isFullPlan(plan) || !needsFullPlan;
        return (
          <Row key={key} gap="sm">
            {isIncluded ? (
              <Icon icon={CircleCheck} color="accent" />
            ) : (
              <Icon icon={CircleX} color="textSecondary" label={t('plans.benefitExcluded')} />
            )}
            <Text
              color={isIncluded ? 'text' : 'textSecondary'}
              style={[styles.text, !isIncluded && styles.excluded]}
            >
              {t(`plans.benefits.${key}`)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
  excluded: {textDecorationLine: 'line-through'},
});
