import type { Context } from '../../src/context.ts';
import { addMilliseconds, DAY_MS, formatUtcDate } from '../../src/utils/time.ts';
import type { ResearcherKey } from './data/types.ts';

interface TimelineEvent {
  daysAgo: number;
  run(context: Context): Promise<unknown>;
}

/**
 * Runs events oldest first, each with the clock set to its time. An event may schedule later ones,
 * which is how they receive the ids that it created.
 */
export class Timeline {
  readonly userIds = new Map<ResearcherKey, string>();
  readonly taskIds = new Map<string, string>();
  private readonly pendingEvents: TimelineEvent[] = [];
  private readonly endTime: Date;

  constructor(endTime: Date) {
    this.endTime = endTime;
  }

  /** Events with equal `daysAgo` run in the order in which they were scheduled. */
  schedule(daysAgo: number, run: TimelineEvent['run']): void {
    const index = this.pendingEvents.findLastIndex((event) => event.daysAgo >= daysAgo) + 1;
    this.pendingEvents.splice(index, 0, { daysAgo, run });
  }

  async replay(context: Context): Promise<void> {
    for (let event = this.pendingEvents.shift(); event; event = this.pendingEvents.shift()) {
      const eventTime = addMilliseconds(this.endTime, -event.daysAgo * DAY_MS);
      await event.run({ ...context, clock: { now: () => eventTime } });
    }
  }

  /** Returns the date `inDays` days after the end of the timeline, as YYYY-MM-DD. */
  getDate(inDays: number): string {
    return formatUtcDate(addMilliseconds(this.endTime, inDays * DAY_MS));
  }

  getUser(key: ResearcherKey): { id: string } {
    const id = this.userIds.get(key);
    if (!id) {
      throw new Error(`researcher "${key}" has not signed up at the time of this event`);
    }
    return { id };
  }

  getTaskId(key: string): string {
    const id = this.taskIds.get(key);
    if (!id) {
      throw new Error(`task "${key}" is not published at the time of this event`);
    }
    return id;
  }
}
