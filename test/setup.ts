import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import {FlatList} from 'react-native';

// The first render of a file loads React Native's lazy modules, which exceeds the 1 s default.
configure({asyncUtilTimeout: 20000});

// React Query notifies its hooks from a timer, which no `act` of a test encloses.
notifyManager.setNotifyFunction(notifyObserver => act(notifyObserver));

// A list recomputes its visible rows from a timer, although without layout they cannot change.
FlatList.defaultProps = {updateCellsBatchingPeriod: 2 ** 31 - 1};
