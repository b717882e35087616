import {useCallback} from 'react';

import {getItemRouteName, type RoutableItem} from '../navigation/itemRoutes';
import {useAppNavigation} from './useAppNavigation';

type OpenableItem = RoutableItem & {id: string; isLocked: boolean};

/** Returns a function that opens an item on the screen for its kind, or Plans if it is locked. */
export function useOpenItem(): (item: OpenableItem) => void {
  const navigation = useAppNavigation();
  return useCallback(
    item =>
      navigation.navigate(item.isLocked ? 'Plans' : getItemRouteName(item), {itemId: item.id}),
    [navigation],
  );
}
