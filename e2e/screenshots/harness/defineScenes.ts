import type { Request } from '@playwright/test';

import type { Device, DeviceOptions } from '../../support/Device';
import { createIdleWaiter } from '../../support/createIdleWaiter';
import { test, type Fixtures } from '../../support/fixtures';
import { captureScreen } from './captureScreen';
import { createPhoneResizer, SELECTED_PHONES } from './phones';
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

/** States that follow one another in a single launch of the app, which is the costly step. */
type StateSequence = [firstState: string, ...laterStates: string[]];

const settings = readSettings();

/** Declares one Playwright test for each launch that the selected scenes and states need. */
export function defineScenes(area: string, scenes: Scene[]): void {
  for (const scene of scenes.filter(({ name }) => isSelected(settings.scenes, name))) {
    for (const states of getSelectedSequences(scene)) {
      test(`${area} ${scene.name} ${states.join(', ')}`, async ({
        server,
        apiAs,
        createDevice,
      }) => {
        const start = await (scene.variants?.[states[0]] ?? scene.setup)({ server, apiAs });
        const device = await createDevice({
          user: start.user,
          pushPermission: start.pushPermission,
          contextOptions: { deviceScaleFactor: Number(settings.scale ?? 1) },
        });
        await captureStates(device, `${area}/${scene.name}`, { ...scene, ...start }, states);
      });
    }
  }
}

function getSelectedSequences({ isStatic, variants = {} }: Scene): StateSequence[] {
  const sequences: StateSequence[] = isStatic
    ? [['filled']]
    : [
        ['filled', 'offline'],
        ['loading', 'failed'],
      ];
  return [...sequences, ...Object.keys(variants).map((state): StateSequence => [state])].filter(
    (states) => states.some((state) => isSelected(settings.states, state)),
  );
}

async function captureStates(
  device: Device,
  fileStem: string,
  scene: Scene & SceneStart,
  states: StateSequence,
): Promise<void> {
  const requestPattern = scene.requests ?? DEFAULT_REQUEST_PATTERN;
  const isIntercepted = (request: Request): boolean => {
    const url = new URL(request.url());
    return (
      states[0] === 'loading' &&
      request.method() === 'GET' &&
      url.origin === device.apiUrl &&
      requestPattern.test(url.pathname)
    );
  };
  // An intercepted request stays pending until the failed state begins.
  const failedState = Promise.withResolvers<void>();
  await device.page.route(`${device.apiUrl}/**`, async (route, request) => {
    if (!isIntercepted(request)) return route.continue();
    await failedState.promise;
    await route.fulfill({ status: 500, json: SERVER_ERROR });
  });
  const waitUntilIdle = createIdleWaiter(device.page, { isIgnored: isIntercepted });
  const applyPhoneSize = await createPhoneResizer(device.page);

  await device.launch(scene.link);
  await waitUntilIdle();
  await scene.steps?.(device);

  for (const state of states.filter((name) => isSelected(settings.states, name))) {
    if (state === 'offline') await device.goOffline();
    if (state === 'failed') failedState.resolve();
    for (const phone of SELECTED_PHONES) {
      await applyPhoneSize(phone);
      await waitUntilIdle();
      await captureScreen(device, `${fileStem}.${state}.${phone.width}`);
    }
  }
  await device.page.unrouteAll({ behavior: 'ignoreErrors' });
}
