import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set, expected the origin of the API');

const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
