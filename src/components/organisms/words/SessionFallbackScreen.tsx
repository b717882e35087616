import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {CardSession} from '../../../hooks/useCardSession';
import {EmptyState} from '../../molecules/EmptyState';
import {SkeletonCard} from '../../molecules/SkeletonCard';
import {StackScreen} from '../../templates/StackScreen';
import {QueryFallback} from '../QueryView';

interface SessionFallbackScreenProps extends Pick<CardSession<unknown>, 'query' | 'session'> {
  title: string;
  itemId: string | undefined;
  /** Replaces the message that there are too few words. */
  empty?: ReactNode;
}

/** The loading, failed or empty state of a card session. */
export function SessionFallbackScreen({
  title,
  itemId,
  query,
  session,
  empty,
}: SessionFallbackScreenProps): ReactElement {
  const {t} = useTranslation('words');
  const navigation = useAppNavigation();
  return (
    <StackScreen title={title} backIcon="close">
      {session === null ? (
        <QueryFallback query={query} itemId={itemId} skeleton={<SkeletonCard lineCount={12} />} />
      ) : (
        (empty ?? (
          <EmptyState
            illustration="words"
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
            action={{
              label: t('dictionary.search'),
              onPress: () => navigation.replace('Dictionary'),
            }}
          />
        ))
      )}
    </StackScreen>
  );
}
