import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {SelectionMark} from '../../../components/atoms/SelectionMark';
import {Text} from '../../../components/atoms/Text';
import {useWindowClass} from '../../../hooks/useWindowClass';
import type {PlanOffer} from '../../../services/Billing';
import {createStyles} from '../../../theme/createStyles';
import {sizes} from '../../../theme/metrics';
import {formatMonthlyPrice, isFullPlan} from '../planOffers';

type PlanCardProps = {offer: PlanOffer; badge?: string; isSelected: boolean; onPress: () => void};

export function PlanCard({offer, badge, isSelected, onPress}: PlanCardProps): ReactElement {
  const {t} = useTranslation('account');
  const styles = useStyles();
  const {isNarrow} = useWindowClass();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'default' : 'translucent'}
      padding={isNarrow ? 'md' : 'lg'}
      style={isSelected && styles.selected}
      onPress={onPress}
    >
      <Row gap={isNarrow ? 'sm' : 'md'}>
        <SelectionMark isSelected={isSelected} />
        <Column flex={1} gap="xxs">
          {badge !== undefined && <Badge label={badge} />}
          <Text variant="label">{t(`planName.${offer.plan}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(isFullPlan(offer.plan) ? 'plans.fullDescription' : 'plans.basicDescription')}
          </Text>
        </Column>
        <Column align="flex-end" style={styles.price}>
          <Text variant={isNarrow ? 'label' : 'heading'} align="right">
            {offer.displayPrice}
          </Text>
          {!isNarrow && (
            <Text variant="badge" weight="regular" color="textSecondary" align="right">
              {t('plans.monthlyPrice', {price: formatMonthlyPrice(offer)})}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  // An outline thickens the border without moving the content.
  selected: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: sizes.border,
    boxShadow: shadows.glow,
  },
  price: {maxWidth: '45%'},
}));
