import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import type { UserRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createFieldError } from '../../errors.ts';
import { resolveTags } from '../tags/resolveTags.ts';
import { respellOwnTags } from '../tags/respellOwnTags.ts';
import { getBadgeDomain } from '../users/emailDomain.ts';
import { updateUser } from '../users/updateUser.ts';
import { replaceEducation } from './education.ts';
import type { ProfileUpdate } from './schemas.ts';

/** Keeps the first of the entries that differ only in case. */
function removeDuplicates(entries: string[]): string[] {
  const keys = entries.map((entry) => entry.toLowerCase());
  return entries.filter((entry, index) => keys.indexOf(entry.toLowerCase()) === index);
}

function resolveEmailDomain(user: UserRow, showsEmailDomain: boolean | undefined): string | null {
  if (showsEmailDomain === undefined) {
    return user.emailDomain;
  }
  if (!showsEmailDomain) {
    return null;
  }
  const domain = getBadgeDomain(user.email ?? '');
  if (domain === null) {
    throw createFieldError(
      'showsEmailDomain',
      'The badge needs an address at your institution, not a public mail provider',
    );
  }
  return domain;
}

/** Changes the properties in `update`. The profile is complete once it has a name and a field. */
export function updateProfile(
  context: Context,
  viewerId: string,
  update: ProfileUpdate,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const user = await lockActor(context, viewerId);
    const { fields, methods, instruments, skills, capabilities, education } = update;
    const displayName = update.displayName ?? user.displayName;
    const fieldIds = fields ? await resolveTags(context, 'field', fields, 'fields') : user.fieldIds;
    const isComplete = displayName !== '' && fieldIds.length > 0;
    if (education) {
      await replaceEducation(context, user.id, education);
    }
    // Drizzle leaves a column unchanged when its value is undefined.
    await updateUser(context, user, {
      displayName,
      careerStage: update.careerStage,
      affiliation: update.affiliation === '' ? null : update.affiliation,
      country: update.country,
      bio: update.bio,
      orcid: update.orcid,
      emailDomain: resolveEmailDomain(user, update.showsEmailDomain),
      fieldIds,
      methodIds: methods && (await resolveTags(context, 'method', methods, 'methods')),
      instrumentIds:
        instruments && (await resolveTags(context, 'instrument', instruments, 'instruments')),
      skills: skills && removeDuplicates(skills),
      capabilities: capabilities && removeDuplicates(capabilities),
      profileCompletedAt: user.profileCompletedAt ?? (isComplete ? context.clock.now() : null),
    });
    await respellOwnTags(context, viewerId, {
      field: fields,
      method: methods,
      instrument: instruments,
    });
  });
}
