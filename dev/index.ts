/** Development entry: a phone gets the device's services, the browser preview gets stand-ins. */
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app/App';
import type { Services } from '@/services';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT || '3000';

/* eslint-disable @typescript-eslint/no-require-imports -- Each module fails or warns when it is evaluated on the other platform. */
function createServices(): Services {
  // Babel inlines EXPO_OS and removes the other branch, with the modules that it requires.
  if (process.env.EXPO_OS === 'web') {
    const preview: typeof import('./preview/createPreviewServices') = require('./preview/createPreviewServices');
    return preview.createPreviewServices(`http://${window.location.hostname}:${API_PORT}`);
  } else {
    const device: typeof import('@/services/device') = require('@/services/device');
    const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
    return device.createDeviceServices(`http://${metroHostname}:${API_PORT}`);
  }
}
/* eslint-enable @typescript-eslint/no-require-imports */

const services = createServices();

registerRootComponent(() => createElement(App, { services }));
