// First, because joi needs the URL polyfill that Expo installs.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createAppRuntime } from '@/app/runtime/createAppRuntime';
import { getApiUrl } from '@/services/native/apiUrl';
import { createNativeServices } from '@/services/native/createNativeServices';

const runtime = createAppRuntime(createNativeServices(getApiUrl()));

registerRootComponent(() => createElement(App, { runtime }));
