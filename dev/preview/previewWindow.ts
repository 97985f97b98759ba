import type { FakePushGateway } from '../fakes/FakePushGateway';
import type { BrowserSharing } from './BrowserSharing';

declare global {
  interface Window {
    /** Set before the bundle loads to replace the address of the development API. */
    etalApiUrl?: string;
    /** Lets the browser console and end-to-end tests drive the stand-ins. */
    etalPreview: { pushGateway: FakePushGateway; sharing: BrowserSharing };
  }
}

export const TOKEN_STORAGE_KEY = 'etal.preview.token';
export const PUSH_PERMISSION_STORAGE_KEY = 'etal.preview.pushPermission';
