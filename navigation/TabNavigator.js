import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FloatingTabBar } from '../components/ui/index.js';
import { useDueTaskCount } from '../hooks/useDueTaskCount.js';
import { useTaskReminders } from '../hooks/useTaskReminders.js';
import { CatalogueStack, CrmStack, MoreStack, QuotesStack } from './tabStacks.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const dueTaskCount = useDueTaskCount();
  useTaskReminders();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tab.Screen
        name="CatalogueTab"
        component={CatalogueStack}
        options={{ title: 'Catalogue', tabBarIconName: 'grid' }}
      />
      <Tab.Screen
        name="QuotesTab"
        component={QuotesStack}
        options={{ title: 'Quotes', tabBarIconName: 'file-text' }}
      />
      <Tab.Screen
        name="CrmTab"
        component={CrmStack}
        options={{ title: 'CRM', tabBarIconName: 'users', tabBarBadge: dueTaskCount }}
      />
      <Tab.Screen
        name="MoreTab"
        component={MoreStack}
        options={{ title: 'More', tabBarIconName: 'more-horizontal' }}
      />
    </Tab.Navigator>
  );
}
