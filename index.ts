import '@/platform/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getApiUrl } from '@/platform/apiUrl';
import { registerServiceWorker } from '@/platform/serviceWorker';

const services = { apiUrl: getApiUrl(), fetch: globalThis.fetch.bind(globalThis) };

registerServiceWorker();
registerRootComponent(() => createElement(App, { services }));
