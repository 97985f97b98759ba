import { getFirstRow } from '../../src/db/database.ts';
import { users } from '../../src/db/schema/index.ts';
import { deleteAccount } from '../../src/modules/account/deletion/deleteAccount.ts';
import { setModeratorRole } from '../../src/modules/moderation/moderatorRole.ts';
import { importPublications } from '../../src/modules/publications/savePublications.ts';
import { publicationInputSchema } from '../../src/modules/publications/schemas.ts';
import { setProfilePhoto } from '../../src/modules/profiles/profilePhoto.ts';
import { profileUpdateSchema } from '../../src/modules/profiles/schemas.ts';
import { updateProfile } from '../../src/modules/profiles/updateProfile.ts';
import type { SeedResearcher } from './data/types.ts';
import { drawPortrait } from './drawPortrait.ts';
import type { Timeline } from './Timeline.ts';

export function scheduleResearcher(timeline: Timeline, researcher: SeedResearcher): void {
  const { key, email, joinedDaysAgo, publications, isModerator, deletedDaysAgo, ...profile } =
    researcher;

  timeline.schedule(joinedDaysAgo, async (context) => {
    // Signing in would also leave a session in the user's list of devices.
    const user = getFirstRow(
      await context.db.insert(users).values({ email, createdAt: context.clock.now() }).returning(),
    );
    timeline.userIds.set(key, user.id);
    await updateProfile(context, user.id, profileUpdateSchema.parse(profile));
    if (timeline.userIds.size % 3 !== 0) {
      await setProfilePhoto(context, user.id, drawPortrait(timeline.userIds.size));
    }
    await importPublications(context, user.id, publicationInputSchema.array().parse(publications));
    if (isModerator) {
      await setModeratorRole(context, email, true);
    }
  });

  if (deletedDaysAgo !== undefined) {
    timeline.schedule(deletedDaysAgo, (context) =>
      deleteAccount(context, timeline.getUser(key).id),
    );
  }
}
