import { createSession } from '../../server/src/modules/auth/sessions';
import { createUser } from '../../server/test/factories';
import { requestEmailChange } from '../steps/settings';
import { defineScenes, type SceneSetup } from './harness/defineScenes';
import { pressButtons } from './harness/pressButtons';

const DAY_MS = 86_400_000;
const LONG_EMAIL = 'maria.fernanda.de-albuquerque.cavalcanti@physical-chemistry.example.edu';

function createSetup(overrides: Parameters<typeof createUser>[1] = {}): SceneSetup {
  return async ({ server }) => ({
    user: await createUser(server.context, {
      displayName: 'Maya Okafor',
      email: 'maya@example.edu',
      emailDomain: 'example.edu',
      ...overrides,
    }),
    link: 'settings',
  });
}

function createDevicesSetup(deviceNames: string[]): SceneSetup {
  return async ({ server }) => {
    server.clock.advance(-20 * DAY_MS);
    const user = await createUser(server.context);
    for (const deviceName of deviceNames) {
      server.clock.advance(6 * DAY_MS);
      await createSession(server.context, user.id, deviceName);
    }
    server.clock.reset();
    const token = await createSession(server.context, user.id, 'iPhone 17');
    return { user: { ...user, token }, link: 'settings' };
  };
}

const setup = createSetup();
const long = createSetup({ email: LONG_EMAIL, isModerator: true });

defineScenes('settings', [
  { name: 'settings', isStatic: true, setup, variants: { long } },
  { name: 'appearance', isStatic: true, setup, steps: pressButtons('Appearance') },
  {
    name: 'change-email',
    isStatic: true,
    setup,
    steps: pressButtons('Change email'),
    variants: { long },
  },
  {
    name: 'change-email-code',
    isStatic: true,
    setup,
    steps: (app) => requestEmailChange(app, 'maya@example.ac.uk'),
  },
  {
    name: 'devices',
    setup: createDevicesSetup(['Pixel 9', 'iPad Air']),
    steps: pressButtons('Signed-in devices'),
    variants: { long: createDevicesSetup(['Samsung Galaxy Tab S10 Ultra 5G Enterprise Edition']) },
  },
  { name: 'delete-account', isStatic: true, setup, steps: pressButtons('Data deletion request') },
  {
    name: 'delete-account-dialog',
    isStatic: true,
    setup,
    steps: pressButtons('Data deletion request', 'Delete account'),
  },
  {
    name: 'device-dialog',
    isStatic: true,
    setup: createDevicesSetup(['Pixel 9']),
    steps: pressButtons('Signed-in devices', 'Sign out Pixel 9'),
  },
  {
    name: 'other-devices-dialog',
    isStatic: true,
    setup: createDevicesSetup(['Pixel 9', 'iPad Air']),
    steps: pressButtons('Signed-in devices', 'Sign out other devices'),
  },
  { name: 'sign-out', isStatic: true, setup, steps: pressButtons('Sign out') },
]);
