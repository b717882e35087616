import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAttemptItem, useAttemptResult} from '../../api/attempts';
import {Badge} from '../../components/atoms/Badge';
import {EmptyState} from '../../components/molecules/EmptyState';
import {QueryFallback} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import {useWindowClass} from '../../hooks/useWindowClass';
import type {RootScreenProps} from '../../navigation/types';
import {formatQuestionPosition} from '../../utils/formatSection';
import {ReviewFooter} from './components/ReviewFooter';
import {ReviewPart} from './components/ReviewPart';
import {getReviewPages} from './reviewPages';

export function ReviewScreen({navigation, route}: RootScreenProps<'Review'>): ReactElement {
  const {attemptId, sectionIndex} = route.params;
  const {t} = useTranslation(['tests', 'common']);
  const windowClass = useWindowClass();
  const resultQuery = useAttemptResult(attemptId);
  const itemQuery = useAttemptItem(attemptId);
  const [result, item] = [resultQuery.data, itemQuery.data];
  const pages = useMemo(() => (item && result ? getReviewPages(item, result) : []), [item, result]);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const index =
    selectedIndex ??
    Math.max(
      pages.findIndex(page => page.sectionIndex === sectionIndex),
      0,
    );
  const page = pages[index];

  if (!item || !result || !page) {
    return (
      <StackScreen title={t('review.title')}>
        {item && result ? (
          <EmptyState
            illustration="pending"
            title={t('review.unavailable.title')}
            message={t('review.unavailable.message')}
            action={{label: t('common:actions.done'), onPress: navigation.goBack}}
          />
        ) : (
          <QueryFallback query={item ? resultQuery : itemQuery} />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={formatQuestionPosition(page.question, page.section, windowClass)}
      actions={
        <Badge tone={page.section.section} label={t(`common:section.${page.section.section}`)} />
      }
      progress={(index + 1) / pages.length}
      body="bare"
      footer={
        <ReviewFooter
          pages={pages}
          index={index}
          onIndexChange={setSelectedIndex}
          onDone={navigation.goBack}
        />
      }
    >
      <ReviewPart key={page.partId} item={item} result={result} page={page} />
    </StackScreen>
  );
}
