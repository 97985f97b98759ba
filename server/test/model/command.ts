import type { ApiClient } from '../apiClient.ts';
import type { Model, Target, TargetKind } from './model.ts';

export interface CommandInput extends Target {
  model: Model;
  /** The clients of the target's `userId` and `otherUserId`. */
  user: ApiClient;
  otherUser: ApiClient;
  /** A random integer for the command's remaining choices. */
  variant: number;
}

/** Socket frames and jobs report the status of the equivalent HTTP response. */
export interface Outcome {
  status: number;
}

export interface Command {
  /** The relative frequency among the commands that have a target. */
  weight: number;
  targetKind: TargetKind;
  run(input: CommandInput): Promise<Outcome>;
}

export function pickItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length]!;
}

export function defineCommand(
  weight: number,
  targetKind: TargetKind,
  run: Command['run'],
): Command {
  return { weight, targetKind, run };
}
