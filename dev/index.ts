import '@/platform/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { DemoLoginButtons } from './DemoLoginButtons';
import { createFakeBilling } from './fakeBilling';
import { getDevApiUrl } from './getDevApiUrl';

const services = {
  apiUrl: getDevApiUrl(),
  fetch: globalThis.fetch.bind(globalThis),
  billing: createFakeBilling(['success', 'cancel', 'failure']),
  SignInShortcuts: DemoLoginButtons,
};

registerRootComponent(() => createElement(App, { services }));
