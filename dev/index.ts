import '@/platform/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { DemoLoginButtons } from './DemoLoginButtons';
import { getDevApiUrl } from './getDevApiUrl';

const services = {
  apiUrl: getDevApiUrl(),
  fetch: globalThis.fetch.bind(globalThis),
  SignInShortcuts: DemoLoginButtons,
};

registerRootComponent(() => createElement(App, { services }));
