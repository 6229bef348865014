import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootRoutes } from './types';

/** Navigates from outside a screen, for example after a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
