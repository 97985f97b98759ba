import { z } from '@hono/zod-openapi';
import { countrySchema, createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { PROFILE_ACTIONS } from '../network/profilePolicy.ts';
import { connectionStateSchema } from '../network/schemas.ts';
import { createTagListSchema } from '../tags/schemas.ts';
import { careerStageSchema, userSummaryShape } from '../users/userSummary.ts';
import { orcidSchema } from './orcid.ts';

const MAX_EDUCATION_COUNT = 20;
const YEAR_MESSAGE = 'Enter a year between 1900 and 2100';
const VISIBLE_CHARACTER = /(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{N}]/u;

const educationYearSchema = z.int(YEAR_MESSAGE).min(1900, YEAR_MESSAGE).max(2100, YEAR_MESSAGE);

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

const educationInputSchema = z
  .object({
    degree: createTextSchema(1, 120),
    institution: createTextSchema(1, 160),
    startYear: educationYearSchema,
    endYear: educationYearSchema.nullable().optional(),
  })
  .refine((entry) => (entry.endYear ?? entry.startYear) >= entry.startYear, {
    path: ['endYear'],
    error: 'The end year cannot be before the start year',
  })
  .openapi('EducationInput');

const educationSchema = z
  .object({
    id: idSchema,
    degree: z.string(),
    institution: z.string(),
    startYear: z.int(),
    endYear: z.int().nullable(),
  })
  .openapi('Education');

export const profileUpdateSchema = z
  .object({
    displayName: createTextSchema(2, 60)
      .refine((name) => VISIBLE_CHARACTER.test(name), 'Enter your name')
      .overwrite(collapseWhitespace),
    careerStage: careerStageSchema.nullable(),
    affiliation: createTextSchema(0, 160).overwrite(collapseWhitespace).nullable(),
    country: countrySchema.nullable(),
    bio: createTextSchema(0, 1000),
    orcid: orcidSchema.nullable(),
    showsEmailDomain: z.boolean(),
    fields: createTagListSchema(10).min(1, 'Choose at least one field'),
    methods: createTagListSchema(30),
    instruments: createTagListSchema(30),
    skills: createTagListSchema(30),
    capabilities: createTagListSchema(30),
    /** Replaces every education entry. */
    education: z
      .array(educationInputSchema)
      .max(MAX_EDUCATION_COUNT, `A profile holds at most ${MAX_EDUCATION_COUNT} education entries`),
  })
  .partial()
  .openapi('ProfileUpdate');

/** What both the user and everyone else can read. It must never include the email address. */
const profileDetailsSchema = z.object({
  ...userSummaryShape,
  country: z.string().nullable(),
  bio: z.string(),
  orcid: z.string().nullable(),
  fields: z.array(z.string()),
  methods: z.array(z.string()),
  instruments: z.array(z.string()),
  skills: z.array(z.string()),
  capabilities: z.array(z.string()),
  education: z.array(educationSchema),
  completedCount: z.int(),
  publicationCount: z.int(),
  followerCount: z.int(),
  createdAt: instantSchema,
});

export const meSchema = z
  .object({
    ...profileDetailsSchema.shape,
    email: z.string(),
    /** The domain that the user can opt in to show; null for a public mail provider. */
    availableEmailDomain: z.string().nullable(),
    isProfileComplete: z.boolean(),
    isModerator: z.boolean(),
    /** Set while staff have hidden the profile. */
    hiding: z.object({ reason: z.string(), isReviewRequested: z.boolean() }).nullable(),
    suspension: z.object({ reason: z.string() }).nullable(),
  })
  .openapi('Me');

export const profileSchema = z
  .object({
    ...profileDetailsSchema.shape,
    /** The labels that the viewer has too. Empty on the viewer's own profile. */
    sharedTags: z.array(z.string()),
    isFollowing: z.boolean(),
    followsViewer: z.boolean(),
    connection: z.union([connectionStateSchema, z.null()]),
    /** Set when a moderator has hidden the profile, which only its owner can then read. */
    hiddenReason: z.string().nullable(),
    allowedActions: z.array(z.enum(PROFILE_ACTIONS)),
  })
  .openapi('Profile');

export type Education = z.infer<typeof educationSchema>;
export type EducationInput = z.infer<typeof educationInputSchema>;
export type Me = z.infer<typeof meSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
