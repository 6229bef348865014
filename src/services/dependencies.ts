import type { AxiosAdapter } from 'axios';
import { createContext, use } from 'react';

import type { DeviceServices } from './device/types';

/** Everything that an entry point hands to `<App>`. */
export interface AppDependencies {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  createWebSocket: (url: string) => WebSocket;
  device: DeviceServices;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}

export function useDevice(): DeviceServices {
  return useDependencies().device;
}
