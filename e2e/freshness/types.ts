import type { TestUser } from '../../server/test/factories';
import type { TestServer } from '../support/startTestServer';

/** Ada, who is a moderator, and Ben have two devices each. Cleo only makes requests. */
export type UserName = 'ada' | 'ben' | 'cleo';

/** The value of each `:name` in a path, link or body. Each user's name stands for their id. */
export type Ids = Record<string, string>;

/** A deep link, then ` > ` and part of the name of each button that leads on from it. */
export type ScreenPath = string;

/** The screens on a user's first and second device. The write must change each of them. */
type DeviceScreens = [ScreenPath] | [ScreenPath, ScreenPath];

export interface WriteCase {
  by: UserName;
  write: `${'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
  /** A function builds the body from what earlier writes left on the server. */
  body?: Record<string, unknown> | ((server: TestServer) => object | Promise<object>);
  /** Sent as bytes, instead of `body`. */
  file?: Buffer;
  /** The name by which later cases refer to the `id` of the response. */
  creates?: string;
  /**
   * A case without screens only prepares a later one, and does not count as covered. Nothing waits
   * for open screens to show it, so a case that the next one undoes needs that one's screens.
   */
  ada?: DeviceScreens;
  ben?: DeviceScreens;
}

/** Writes that run in order, on one database and the same devices. */
export interface Scenario {
  /** Runs before the devices launch. */
  setUp?(server: TestServer, users: Record<UserName, TestUser>): Promise<Ids>;
  cases: WriteCase[];
}
