import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/molecules/Notice';
import {SkeletonCard} from '../../../components/molecules/SkeletonCard';
import {getErrorMessage} from '../../../i18n/errorMessages';

type CardFallbackProps = {query: {error: Error | null; refetch: () => unknown}};

/** The loading or error state of one card, which leaves the rest of the screen in view. */
export function CardFallback({query}: CardFallbackProps): ReactElement {
  const {t} = useTranslation();
  if (query.error === null) {
    return <SkeletonCard />;
  }
  return (
    <Notice
      tone="neutral"
      message={getErrorMessage(query.error)}
      action={{label: t('actions.retry'), onPress: query.refetch}}
    />
  );
}
