import {useCatalogue} from '../../../api/content';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {getItemRouteName} from '../../../navigation/itemRoutes';

/** Returns a function that leaves Plans for `itemId`, provided that the item is now unlocked. */
export function useOpenUnlockedItem(itemId: string | undefined): () => Promise<void> {
  const navigation = useAppNavigation();
  const {refetch} = useCatalogue();

  return async () => {
    if (itemId === undefined) {
      return;
    }
    const item = (await refetch()).data?.find(({id}) => id === itemId);
    if (item === undefined || item.isLocked || !navigation.isFocused()) {
      return;
    }
    const previousParams = navigation.getState().routes.at(-2)?.params ?? {};
    if ('itemId' in previousParams && previousParams.itemId === itemId) {
      navigation.goBack();
    } else {
      navigation.replace(getItemRouteName(item), {itemId});
    }
  };
}
