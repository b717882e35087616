import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ButtonAction} from '../../../components/atoms/Button';

interface Reordering {
  isReordering: boolean;
  /** Switches the mode. Absent if there is nothing to reorder. */
  action: ButtonAction | undefined;
}

export function useReordering(entryCount: number): Reordering {
  const {t} = useTranslation(['editor', 'common']);
  const [isReordering, setIsReordering] = useState(false);
  const action = {
    label: t(isReordering ? 'common:actions.done' : 'actions.reorder'),
    onPress: () => setIsReordering(!isReordering),
  };
  return {isReordering, action: entryCount > 1 || isReordering ? action : undefined};
}
