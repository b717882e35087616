import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {CardSession} from '../../../hooks/useCardSession';
import {EmptyState} from '../../molecules/EmptyState';
import {SkeletonCard} from '../../molecules/SkeletonCard';
import {StatusPill} from '../../molecules/StatusPill';
import {StackScreen, type StackScreenProps} from '../../templates/StackScreen';
import {QueryFallback} from '../QueryView';

type StepScreenProps = StackScreenProps & {stepIndex: number; stepCount: number};

/** One step of a review, an activity or a tutorial, under a counter and a progress bar. */
export function StepScreen({
  stepIndex,
  stepCount,
  actions,
  ...props
}: StepScreenProps): ReactElement {
  const {t} = useTranslation('words');
  const number = stepIndex + 1;
  return (
    <StackScreen
      backIcon="close"
      {...props}
      progress={number / stepCount}
      actions={
        <>
          {actions}
          <StatusPill
            label={`${number} / ${stepCount}`}
            role="status"
            aria-label={t('activity.position', {number, total: stepCount})}
          />
        </>
      }
    />
  );
}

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
