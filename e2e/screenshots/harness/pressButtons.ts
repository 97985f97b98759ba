import type { Device } from '../../support/Device';

/** Returns steps that press the first button matching each of `names`, in order. */
export function pressButtons(...names: (string | RegExp)[]): (app: Device) => Promise<void> {
  return async (app) => {
    for (const name of names) await app.getByRole('button', { name }).first().click();
  };
}
