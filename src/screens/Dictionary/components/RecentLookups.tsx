import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '../../../components/atoms/Icon';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {clearRecentLookups, selectRecentLookups} from '../../../store/vocabularySlice';

export function RecentLookups({onSelect}: {onSelect: (word: string) => void}): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const dispatch = useAppDispatch();
  const words = useAppSelector(selectRecentLookups);
  if (words.length === 0) {
    return (
      <EmptyState
        illustration="words"
        title={t('dictionary.emptyTitle')}
        message={t('dictionary.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeading
        title={t('dictionary.recent')}
        action={{label: t('common:actions.clear'), onPress: () => dispatch(clearRecentLookups())}}
      />
      <ListGroup>
        {words.map(word => (
          <ListRow
            key={word}
            title={word}
            leading={<Icon icon={Clock} color="textSecondary" />}
            onPress={() => onSelect(word)}
          />
        ))}
      </ListGroup>
    </>
  );
}
