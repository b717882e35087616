import Layers from 'lucide-react-native/icons/layers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow, type ListRowProps} from '../../../components/molecules/ListRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

type DueCardsRowProps = Pick<ListRowProps, 'trailing'> & {dueCardCount: number};

export function DueCardsRow({dueCardCount, trailing}: DueCardsRowProps): ReactElement {
  const {t} = useTranslation('progress');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Layers}
      tone="vocabulary"
      title={t('cards.title')}
      subtitle={t('cards.count', {count: dueCardCount})}
      trailing={trailing}
      onPress={dueCardCount > 0 ? () => navigation.navigate('CardReview') : undefined}
    />
  );
}
