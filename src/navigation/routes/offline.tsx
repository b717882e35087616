import {StorageScreen} from '../../screens/Storage/StorageScreen';
import {UnsentWorkScreen} from '../../screens/UnsentWork/UnsentWorkScreen';
import {Stack} from '../Stack';

export type OfflineParamList = {
  Storage: undefined;
  UnsentWork: undefined;
};

export const offlineScreens = (
  <>
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="UnsentWork" component={UnsentWorkScreen} />
  </>
);
