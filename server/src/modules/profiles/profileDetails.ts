import { users, type UserRow } from '../../db/schema/index.ts';
import { selectTagLabels } from '../tags/tagLabels.ts';
import { selectListedCompletedCount } from '../users/completedCount.ts';
import { buildUserSummary } from '../users/userSummary.ts';
import type { Education, ProfileDetails } from './schemas.ts';

/** The columns to select for `buildProfileDetails`, together with `followerCount`. */
export const profileDetailsColumns = {
  user: users,
  fields: selectTagLabels(users.fieldIds),
  methods: selectTagLabels(users.methodIds),
  instruments: selectTagLabels(users.instrumentIds),
  completedCount: selectListedCompletedCount(),
};

interface ProfileDetailsRow {
  user: UserRow;
  fields: string[];
  methods: string[];
  instruments: string[];
  completedCount: number;
  followerCount: number;
}

export function buildProfileDetails(
  row: ProfileDetailsRow,
  education: Education[],
): ProfileDetails {
  const { user, fields, methods, instruments } = row;
  return {
    ...buildUserSummary(user),
    country: user.country,
    bio: user.bio,
    orcid: user.orcid,
    fields,
    methods,
    instruments,
    skills: user.skills,
    capabilities: user.capabilities,
    education,
    completedCount: row.completedCount,
    publicationCount: user.publicationCount,
    followerCount: row.followerCount,
    createdAt: user.createdAt.toISOString(),
  };
}
