import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Button} from '../../../components/atoms/Button';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {useOpenItem} from '../../../hooks/useOpenItem';
import {formatInterviewLength} from '../../../utils/interviews';

export function MockSuggestion({item}: {item: Schemas['ItemSummary']}): ReactElement {
  const {t} = useTranslation(['interviews', 'common']);
  const openItem = useOpenItem();
  return (
    <HeroCard>
      <Row wrap gap="sm" justify="space-between">
        <Badge label={t('tab.mock')} />
        <Text variant="caption" color="textSecondary">
          {formatInterviewLength(item)}
        </Text>
      </Row>
      <Column gap="xs">
        <Text variant="heading">{item.title}</Text>
        <Text color="textSecondary">{item.description}</Text>
      </Column>
      <Button
        size="medium"
        icon={item.isLocked ? Lock : Mic}
        label={t(item.isLocked ? 'common:actions.seePlans' : 'tab.open')}
        onPress={() => openItem(item)}
      />
    </HeroCard>
  );
}
