import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator();

export const TAB_NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  tabBar: (tabBarProps) => <TabBar {...tabBarProps} />,
};
