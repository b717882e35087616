import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../i18n/errorMessages';
import {EmptyState} from './EmptyState';

type ErrorStateProps = {error: unknown; title?: string; isRetrying?: boolean; onRetry: () => void};

export function ErrorState({error, title, isRetrying, onRetry}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration="error"
      title={title ?? t('states.error.title')}
      message={getErrorMessage(error)}
      action={{label: t('actions.retry'), icon: RotateCw, isLoading: isRetrying, onPress: onRetry}}
    />
  );
}
