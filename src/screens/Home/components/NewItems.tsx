import Library from 'lucide-react-native/icons/library';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCatalogue} from '../../../api/content';
import {Button} from '../../../components/atoms/Button';
import {ItemRow} from '../../../components/molecules/ItemRow';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {SkeletonList} from '../../../components/molecules/SkeletonList';
import {QueryFallback} from '../../../components/organisms/QueryView';
import {useOpenPractice} from '../../../hooks/useOpenPractice';
import type {Goal} from '../../../utils/profileOptions';
import {filterNewItems} from '../newItems';

const PAGE_SIZE = 5;

export function NewItems({goal, now}: {goal: Goal; now: Date}): ReactElement {
  const {t} = useTranslation(['progress', 'common']);
  const catalogue = useCatalogue();
  const openPractice = useOpenPractice(goal);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const items = catalogue.data && filterNewItems(catalogue.data, goal, now);
  return (
    <>
      <SectionHeading title={t('newItems.title')} />
      {!items && <QueryFallback query={catalogue} skeleton={<SkeletonList rowCount={2} />} />}
      {items?.slice(0, visibleCount).map(item => (
        <ItemRow
          key={item.id}
          item={item}
          badge={item.isLocked ? undefined : t('common:item.new')}
        />
      ))}
      {items && items.length > visibleCount && (
        <Button
          variant="ghost"
          size="medium"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {items?.length === 0 && (
        <ListGroup>
          <ListRow
            icon={Library}
            title={t('newItems.empty.title')}
            subtitle={t('newItems.empty.message')}
            onPress={openPractice}
          />
        </ListGroup>
      )}
    </>
  );
}
