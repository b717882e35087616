import type {FetchStatus} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {isPlanRequiredError} from '../../api/errors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useServices} from '../../services/ServicesContext';
import {Column} from '../atoms/Layout';
import {EmptyState} from '../molecules/EmptyState';
import {ErrorState} from '../molecules/ErrorState';
import {SkeletonList} from '../molecules/SkeletonList';

type QueryStatus = {error: unknown; fetchStatus?: FetchStatus; refetch: () => unknown};

type QueryFallbackProps = {
  query: QueryStatus;
  /** Shaped like the content. The default is a list of rows. */
  skeleton?: ReactNode;
  /** The item that a purchase opens if the server refuses the query for lack of a plan. */
  itemId?: string;
};

type QueryViewProps<Data> = QueryFallbackProps & {
  query: {data: Data | undefined};
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, even stale data after a failed refetch, or else its current state. */
export function QueryView<Data>({
  isEmpty,
  empty,
  children,
  ...fallbackProps
}: QueryViewProps<Data>): ReactNode {
  const {data} = fallbackProps.query;
  if (data === undefined || isPlanRequiredError(fallbackProps.query.error)) {
    return <QueryFallback {...fallbackProps} />;
  }
  return isEmpty?.(data) ? empty : children(data);
}

/** The locked, offline, error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
  itemId,
}: QueryFallbackProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (isPlanRequiredError(query.error)) {
    return <LockedState itemId={itemId} />;
  }
  if (query.error && !isOnline) {
    return <OfflineState onRetry={query.refetch} />;
  }
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        isRetrying={query.fetchStatus === 'fetching'}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {skeleton}
    </Column>
  );
}

function LockedState({itemId}: {itemId?: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="locked"
      title={t('states.locked.title')}
      message={t('states.locked.message')}
      action={{label: t('actions.seePlans'), onPress: () => navigation.navigate('Plans', {itemId})}}
    />
  );
}

function OfflineState({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const {networkMonitor} = useServices();

  function retryQuery() {
    networkMonitor.checkConnection();
    onRetry();
  }

  return (
    <EmptyState
      illustration="offline"
      title={t('states.offline.title')}
      message={t('states.offline.message')}
      action={{label: t('actions.retry'), onPress: retryQuery}}
    />
  );
}
