import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/atoms/Card';
import {GOAL_TILES} from '../../../components/atoms/goalTiles';
import {Icon} from '../../../components/atoms/Icon';
import {IconTile} from '../../../components/atoms/IconTile';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {sizes} from '../../../theme/metrics';
import type {Goal} from '../../../utils/profileOptions';

type GoalCardProps = {goal: Goal; isSelected: boolean; onPress: () => void};

export function GoalCard({goal, isSelected, onPress}: GoalCardProps): ReactElement {
  const {t} = useTranslation(['common', 'account']);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'default'}
      gap="lg"
      style={styles.card}
      onPress={onPress}
    >
      <Row align="flex-start" justify="space-between">
        <IconTile {...GOAL_TILES[goal]} />
        {isSelected && <Icon icon={CircleCheck} size={sizes.iconLarge} />}
      </Row>
      <Column>
        <Text variant="heading">{t(`goal.${goal}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`account:goalDescription.${goal}`)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1, flexBasis: '40%'}});
