import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { FeatureRoutes } from './routes';
import type { HomeTabParams } from './routes/alerts';
import type { DeliveryNotesTabParams } from './routes/deliveryNotes';
import type { OrdersTabParams } from './routes/orders';
import type { StockTabParams } from './routes/products';
import type { ScanTabParams } from './routes/scan';

export type TabRoutes = {
  HomeTab: HomeTabParams;
  StockTab: StockTabParams;
  ScanTab: ScanTabParams;
  /** Managers and admins only. The `Orders` route serves every role. */
  OrdersTab: OrdersTabParams;
  /** Staff only. The `DeliveryNotes` route serves every role. */
  DeliveryNotesTab: DeliveryNotesTabParams;
  MoreTab: undefined;
};

export type RootRoutes = FeatureRoutes & {
  SignIn: undefined;
  InitialCenterPicker: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

/** The component of each route of one feature. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<ScreenProps<Name>>;
};
