import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {HomeScreen} from '../screens/Home/HomeScreen';
import {InterviewsScreen} from '../screens/Interviews/InterviewsScreen';
import {MediaScreen} from '../screens/Media/MediaScreen';
import {PracticeScreen} from '../screens/Practice/PracticeScreen';
import {WordsScreen} from '../screens/Words/WordsScreen';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Interviews" component={InterviewsScreen} />
      <Tab.Screen name="Words" component={WordsScreen} />
      <Tab.Screen name="Media" component={MediaScreen} />
    </Tab.Navigator>
  );
}
