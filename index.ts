import '@/platform/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getApiUrl } from '@/platform/apiUrl';

const services = { apiUrl: getApiUrl(), fetch: globalThis.fetch.bind(globalThis) };

registerRootComponent(() => createElement(App, { services }));
