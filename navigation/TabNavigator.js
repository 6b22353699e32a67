import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FloatingTabBar } from '../components/ui/index.js';
import { canViewDashboard } from '../domain/company/roles.js';
import { useDueTaskCount } from '../hooks/useDueTaskCount.js';
import { useSession } from '../hooks/useSession.js';
import { useTaskReminders } from '../hooks/useTaskReminders.js';
import { CatalogueStack, CrmStack, DashboardStack, MoreStack, QuotesStack } from './tabStacks.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { user } = useSession();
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
      {canViewDashboard(user) && (
        <Tab.Screen
          name="DashboardTab"
          component={DashboardStack}
          options={{ title: 'Dashboard', tabBarIconName: 'bar-chart-2' }}
        />
      )}
      <Tab.Screen
        name="MoreTab"
        component={MoreStack}
        options={{ title: 'More', tabBarIconName: 'more-horizontal' }}
      />
    </Tab.Navigator>
  );
}
