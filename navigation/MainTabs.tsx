import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { canManage } from '@sidetowel/shared';
import { useDeferredValue } from 'react';
import { useCachedLocations } from '../hooks/useCachedSchedules';
import { useUser } from '../hooks/useUser';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { LogsScreen } from '../screens/logs/LogsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import type { TabRoutes } from './routes';
import { SlidingTabBar } from './SlidingTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <SlidingTabBar {...props} />;

export function MainTabs() {
  const user = useUser();
  // A cached task list mounts in the background after the dashboard, so that it opens at once.
  const isInitialRender = useDeferredValue(false, true);
  const preloadsTasks = useCachedLocations().length > 0 && !isInitialRender;
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} options={{ lazy: !preloadsTasks }} />
      {canManage(user) && <Tab.Screen name="Templates" component={TemplatesScreen} />}
      <Tab.Screen name="Logs" component={LogsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
