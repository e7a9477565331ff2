import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FloatingTabBar, type Tab } from '@/design-system';
import { useReviewQueue } from '@/hooks/useReviewQueue';
import type { TabParamList } from '@/routes';
import { LibraryScreen } from '@/screens/Library/LibraryScreen';
import { ReviewScreen } from '@/screens/Review/ReviewScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Review" component={ReviewScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  const dueCount = useReviewQueue().length;
  const dueBadge = dueCount > 0 ? { count: dueCount, description: `${dueCount} due` } : undefined;
  const tabs: Tab<keyof TabParamList>[] = [
    { name: 'Library', icon: 'library' },
    { name: 'Review', icon: 'repeat', badge: dueBadge },
    { name: 'Settings', icon: 'settings' },
  ];
  return (
    <FloatingTabBar
      tabs={tabs}
      activeIndex={state.index}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}
