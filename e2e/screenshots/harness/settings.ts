import path from 'node:path';

export const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../../screenshots');
export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** The command line's options, which reach Playwright's workers as JSON in `SCREENSHOT_SETTINGS`. */
export interface ScreenshotSettings {
  scenes?: string[];
  states?: string[];
  widths?: string[];
  /** Replaces the viewport height, to show a long screen in full. */
  height?: string;
  scale?: string;
}

export function readSettings(): ScreenshotSettings {
  return JSON.parse(process.env.SCREENSHOT_SETTINGS ?? '{}');
}

/** An absent filter selects every value. */
export function isSelected(filter: string[] | undefined, value: string): boolean {
  return filter?.includes(value) ?? true;
}
