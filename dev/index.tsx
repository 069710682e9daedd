import { registerRootComponent } from 'expo';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { createAppRuntime } from '@/app/runtime/createAppRuntime';
import type { AppServices } from '@/services/appServices';

import type * as BrowserModule from './browser/createBrowserServices';
import type * as PhoneModule from './phone/createPhoneServices';

// Loaded with require, because react-native-maps throws on import in a browser.
function createDevServices(): { services: AppServices; DevPanel?: ComponentType } {
  if (Platform.OS === 'web') {
    const browserModule: typeof BrowserModule = require('./browser/createBrowserServices');
    return browserModule.createBrowserServices();
  }
  const phoneModule: typeof PhoneModule = require('./phone/createPhoneServices');
  return { services: phoneModule.createPhoneServices() };
}

const { services, DevPanel } = createDevServices();
const runtime = createAppRuntime(services);

function DevApp(): ReactElement {
  return (
    <>
      <App runtime={runtime} />
      {DevPanel && <DevPanel />}
    </>
  );
}

registerRootComponent(DevApp);
