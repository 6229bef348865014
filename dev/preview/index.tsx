/** Runs the app in a browser, with stand-ins for what only a phone has. */
import axios from 'axios';
import { registerRootComponent } from 'expo';

import { App } from '@/App';
import type { AppDependencies } from '@/services/dependencies';

import { browserDevice } from './browserDevice';

const DEFAULT_API_URL = 'http://localhost:8000';

const dependencies: AppDependencies = {
  apiUrl:
    new URLSearchParams(location.search).get('api') ??
    process.env.EXPO_PUBLIC_API_URL ??
    DEFAULT_API_URL,
  httpAdapter: axios.getAdapter('xhr'),
  createWebSocket: (url) => new WebSocket(url),
  device: browserDevice,
};

registerRootComponent(() => <App dependencies={dependencies} />);
