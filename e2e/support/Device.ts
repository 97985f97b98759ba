import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test';

import { PUSH_PERMISSION_STORAGE_KEY, TOKEN_STORAGE_KEY } from '../../dev/preview/previewWindow';
import type { PushMessage, PushPermissionStatus } from '../../services/types';
import { NetworkProxy } from './NetworkProxy';

const OFFLINE_STORAGE_KEY = 'etal.e2e.offline';

export interface DeviceOptions {
  /** The signed-in user. Without one the device is a fresh install. */
  user?: { token: string };
  pushPermission?: PushPermissionStatus;
  contextOptions?: BrowserContextOptions;
}

/** One phone: a browser context with its own storage and its own connection to the API. */
export class Device {
  private constructor(
    readonly page: Page,
    readonly apiUrl: string,
    private readonly networkProxy: NetworkProxy,
  ) {}

  static async create(
    browser: Browser,
    serverUrl: string,
    options: DeviceOptions,
  ): Promise<Device> {
    const networkProxy = new NetworkProxy(new URL(serverUrl));
    const apiUrl = await networkProxy.start();
    const appUrl = new URL(process.env.E2E_APP_URL ?? '').origin;
    const localStorage: { name: string; value: string }[] = [
      { name: PUSH_PERMISSION_STORAGE_KEY, value: options.pushPermission ?? 'undetermined' },
    ];
    if (options.user) localStorage.push({ name: TOKEN_STORAGE_KEY, value: options.user.token });

    const context = await browser.newContext({
      baseURL: appUrl,
      storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
      ...options.contextOptions,
    });
    await context.addInitScript(configureWindow, { apiUrl, offlineKey: OFFLINE_STORAGE_KEY });
    return new Device(await context.newPage(), apiUrl, networkProxy);
  }

  async close(): Promise<void> {
    await this.page.context().close();
    this.networkProxy.stop();
  }

  /** Starts the app at a deep link, given with or without the `etal://` scheme. Storage is kept. */
  async launch(link = ''): Promise<void> {
    await this.page.goto(`/${link.replace(/^(etal:\/\/|\/)/, '')}`);
  }

  /** Opens a deep link in the running app. expo-linking reads the address on a window message. */
  async openLink(link: string): Promise<void> {
    await this.page.evaluate((path) => {
      history.replaceState(null, '', path);
      window.dispatchEvent(new MessageEvent('message'));
    }, `/${link}`);
  }

  /** Lets the next request to `path` reach the server, and fails it on the device. */
  async dropNextResponse(path: string): Promise<void> {
    await this.page.route(
      this.apiUrl + path,
      async (route) => {
        await route.fetch();
        await route.abort('connectionreset');
      },
      { times: 1 },
    );
  }

  /** Airplane mode: drops open connections and notifies NetInfo. The app can still be launched. */
  goOffline(): Promise<void> {
    return this.setOnline(false);
  }

  goOnline(): Promise<void> {
    return this.setOnline(true);
  }

  /** Makes the API unreachable, or reachable again, while the phone believes that it is online. */
  setServerReachable(isReachable: boolean): void {
    this.networkProxy.setConnected(isReachable);
  }

  /** Like `page.getByRole`, which already skips the screens under the current one. */
  getByRole(...parameters: Parameters<Page['getByRole']>): Locator {
    return this.page.getByRole(...parameters);
  }

  getByText(...parameters: Parameters<Page['getByText']>): Locator {
    return this.restrictToCurrentScreen(this.page.getByText(...parameters));
  }

  getByLabel(...parameters: Parameters<Page['getByLabel']>): Locator {
    return this.restrictToCurrentScreen(this.page.getByLabel(...parameters));
  }

  getByTestId(testId: string): Locator {
    return this.restrictToCurrentScreen(this.page.getByTestId(testId));
  }

  getDisplayedPushMessages(): Promise<PushMessage[]> {
    return this.page.evaluate(() => window.etalPreview.pushGateway.displayedMessages);
  }

  tapPushMessage(message: PushMessage): Promise<void> {
    return this.page.evaluate((tapped) => window.etalPreview.pushGateway.emitTap(tapped), message);
  }

  getPushPromptCount(): Promise<number> {
    return this.page.evaluate(() => window.etalPreview.pushGateway.promptCount);
  }

  getSharedLinks(): Promise<{ url: string; title: string }[]> {
    return this.page.evaluate(() => window.etalPreview.sharing.sharedLinks);
  }

  /** Navigators keep earlier screens and other tabs in the DOM, marked `aria-hidden` or `inert`. */
  private restrictToCurrentScreen(locator: Locator): Locator {
    return locator
      .and(this.page.locator(':not([aria-hidden="true"] *, [inert] *)'))
      .filter({ visible: true });
  }

  private async setOnline(isOnline: boolean): Promise<void> {
    this.networkProxy.setConnected(isOnline);
    await this.page.evaluate(
      ({ offlineKey, isOffline }) => {
        localStorage.setItem(offlineKey, String(isOffline));
        // NetInfo listens to the Network Information API, which TypeScript's DOM types omit.
        (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(
          new Event('change'),
        );
      },
      { offlineKey: OFFLINE_STORAGE_KEY, isOffline: !isOnline },
    );
  }
}

/**
 * Runs in the page before the bundle. Playwright's own offline mode is unsuitable: it would also
 * block the bundle, which a phone has installed.
 */
function configureWindow({ apiUrl, offlineKey }: { apiUrl: string; offlineKey: string }): void {
  window.etalApiUrl = apiUrl;
  Object.defineProperty(navigator, 'onLine', {
    get: () => localStorage.getItem(offlineKey) !== 'true',
  });
}
