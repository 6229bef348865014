import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useRole } from '@/hooks/session/useRole';
import { MenuScreen } from '@/screens/menu/MenuScreen';

import { HomeTabScreen } from './routes/alerts';
import { DeliveryNotesTabScreen } from './routes/deliveryNotes';
import { OrdersTabScreen } from './routes/orders';
import { StockTabScreen } from './routes/products';
import { ScanTabScreen } from './routes/scan';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { canManage } = useRole();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="HomeTab" component={HomeTabScreen} />
      <Tab.Screen name="StockTab" component={StockTabScreen} />
      <Tab.Screen name="ScanTab" component={ScanTabScreen} />
      {canManage ? (
        <Tab.Screen name="OrdersTab" component={OrdersTabScreen} />
      ) : (
        <Tab.Screen name="DeliveryNotesTab" component={DeliveryNotesTabScreen} />
      )}
      <Tab.Screen name="MoreTab" component={MenuScreen} />
    </Tab.Navigator>
  );
}
