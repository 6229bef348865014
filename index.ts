import axios from 'axios';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { parseApiUrl } from '@/services/core/apiUrl';
import type { AppDependencies } from '@/services/dependencies';
import { nativeDevice } from '@/services/device/native';

const dependencies: AppDependencies = {
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__),
  httpAdapter: axios.getAdapter('xhr'),
  createWebSocket: (url) => new WebSocket(url),
  device: nativeDevice,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));
