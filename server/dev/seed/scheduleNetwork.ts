import { blockUser } from '../../src/modules/blocks/blocks.ts';
import { openConversation } from '../../src/modules/conversations/openConversation.ts';
import { changeConnection } from '../../src/modules/network/changeConnection.ts';
import { followUser } from '../../src/modules/network/follows.ts';
import { requestConnection } from '../../src/modules/network/requestConnection.ts';
import type { SeedBlock, SeedConnection, SeedFollow } from './data/types.ts';
import { scheduleMessages } from './scheduleMessages.ts';
import type { Timeline } from './Timeline.ts';

export function scheduleFollow(timeline: Timeline, follow: SeedFollow): void {
  for (const followee of follow.followees) {
    timeline.schedule(follow.daysAgo, (context) =>
      followUser(context, timeline.getUser(follow.follower).id, timeline.getUser(followee).id),
    );
  }
}

export function scheduleConnection(timeline: Timeline, connection: SeedConnection): void {
  timeline.schedule(connection.daysAgo, async (context) => {
    const requester = timeline.getUser(connection.requester);
    const addressee = timeline.getUser(connection.addressee);
    const connectionId = await requestConnection(context, requester.id, addressee.id);

    if (connection.acceptedDaysAgo !== undefined) {
      timeline.schedule(connection.acceptedDaysAgo, (context) =>
        changeConnection(context, addressee.id, connectionId, 'accept'),
      );
    }
    scheduleMessages(timeline, connection.messages, (context) =>
      openConversation(context, requester.id, { userId: addressee.id }),
    );
  });
}

export function scheduleBlock(timeline: Timeline, block: SeedBlock): void {
  timeline.schedule(block.daysAgo, (context) =>
    blockUser(context, timeline.getUser(block.blocker).id, timeline.getUser(block.blocked).id),
  );
}
