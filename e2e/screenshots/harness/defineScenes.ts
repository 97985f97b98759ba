import type { Request } from '@playwright/test';

import type { Device, DeviceOptions } from '../../support/Device';
import { test, type Fixtures } from '../../support/fixtures';
import { captureScreen, createIdleWaiter } from './captureScreen';
import { isSelected, readSettings } from './settings';

interface SceneStart extends Pick<DeviceOptions, 'user' | 'pushPermission'> {
  /** Deep link of the screen. */
  link?: string;
  /** Replaces the scene's steps, for steps that need the data of this setup. */
  steps?: SceneSteps;
}

export type SceneSetup = (fixtures: Pick<Fixtures, 'server' | 'apiAs'>) => Promise<SceneStart>;
type SceneSteps = (device: Device) => Promise<void>;

export interface Scene {
  name: string;
  /** Creates the data of the filled, offline, loading and failed states. */
  setup: SceneSetup;
  /** Leads from the deep link to the screen. */
  steps?: SceneSteps;
  /** Further states by name, each with its own data: `empty`, `long` (long and non-Latin text). */
  variants?: Record<string, SceneSetup>;
  /** Skips the loading, failed and offline states of a screen that reads nothing. */
  isStatic?: boolean;
  /** API paths that hang or fail in the loading and failed states. Default: all except `/me`. */
  requests?: RegExp;
}

const DEFAULT_REQUEST_PATTERN = /^(?!\/me$)/;
const SERVER_ERROR = { code: 'internal_error', message: 'Something went wrong. Please try again.' };
const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

type Phone = (typeof PHONES)[number];

const settings = readSettings();

/** Declares one Playwright test for each selected state of each selected scene. */
export function defineScenes(area: string, scenes: Scene[]): void {
  const phones = PHONES.filter(({ width }) => isSelected(settings.widths, String(width)));

  for (const scene of scenes.filter(({ name }) => isSelected(settings.scenes, name))) {
    for (const [state, setup] of getSelectedStates(scene)) {
      test(`${area} ${scene.name} ${state}`, async ({ server, apiAs, createDevice }) => {
        const start = await setup({ server, apiAs });
        for (const phone of phones) {
          const device = await createPhoneDevice(createDevice, phone, start);
          await showState(device, { ...scene, ...start }, state);
          await captureScreen(device, `${area}/${scene.name}.${state}.${phone.width}`);
          await device.page.close();
        }
      });
    }
  }
}

function getSelectedStates({ setup, isStatic, variants }: Scene): [string, SceneSetup][] {
  const networkStates = isStatic ? {} : { loading: setup, failed: setup, offline: setup };
  return Object.entries({ filled: setup, ...variants, ...networkStates }).filter(([state]) =>
    isSelected(settings.states, state),
  );
}

async function createPhoneDevice(
  createDevice: Fixtures['createDevice'],
  phone: Phone,
  { user, pushPermission }: SceneStart,
): Promise<Device> {
  const device = await createDevice({
    user,
    pushPermission,
    contextOptions: {
      viewport: { width: phone.width, height: Number(settings.height ?? phone.height) },
      deviceScaleFactor: Number(settings.scale ?? 1),
    },
  });
  const session = await device.page.context().newCDPSession(device.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  return device;
}

async function showState(device: Device, scene: Scene & SceneStart, state: string): Promise<void> {
  const requestPattern = scene.requests ?? DEFAULT_REQUEST_PATTERN;
  const isIntercepted = (request: Request): boolean => {
    const url = new URL(request.url());
    return (
      (state === 'loading' || state === 'failed') &&
      request.method() === 'GET' &&
      url.origin === device.apiUrl &&
      requestPattern.test(url.pathname)
    );
  };
  await device.page.route(`${device.apiUrl}/**`, async (route, request) => {
    if (!isIntercepted(request)) await route.continue();
    else if (state === 'failed') await route.fulfill({ status: 500, json: SERVER_ERROR });
    // In the loading state an intercepted request stays pending.
  });
  const waitUntilIdle = createIdleWaiter(device.page, isIntercepted);

  await device.launch(scene.link);
  await waitUntilIdle();
  if (scene.steps) {
    await scene.steps(device);
    await waitUntilIdle();
  }
  if (state === 'offline') {
    await device.goOffline();
    await waitUntilIdle();
  }
}
