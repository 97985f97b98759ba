import type { ProposalRow } from '../../../src/db/schema/index.ts';

/**
 * Every person, institution, journal and event in this directory is fictional.
 *
 * Times are relative to the moment of seeding. `daysAgo` values are instants and may be
 * fractional; `inDays` values are calendar dates, negative in the past. Replaying all events in
 * descending `daysAgo` order satisfies the marketplace's rules at each step.
 */

export type ResearcherKey =
  | 'aditi'
  | 'amara'
  | 'beatrice'
  | 'camille'
  | 'daniel'
  | 'eleni'
  | 'farid'
  | 'grace'
  | 'hiro'
  | 'ingrid'
  | 'isaac'
  | 'joao'
  | 'kwame'
  | 'leila'
  | 'lena'
  | 'linh'
  | 'marta'
  | 'mateo'
  | 'maya'
  | 'minjun'
  | 'noor'
  | 'oksana'
  | 'paul'
  | 'rachel'
  | 'robin'
  | 'sofia'
  | 'tomasz'
  | 'tui'
  | 'victor'
  | 'wanjiru'
  | 'wei'
  | 'yusuf';

export interface SeedResearcher {
  key: ResearcherKey;
  email: string;
  displayName: string;
  careerStage: 'phd' | 'postdoc' | 'early_career' | 'lab_head' | 'independent' | 'other';
  affiliation?: string;
  country?: string;
  joinedDaysAgo: number;
  bio: string;
  /** `fields`, `methods` and `instruments` hold exact vocabulary labels. */
  fields: string[];
  methods: string[];
  instruments: string[];
  skills: string[];
  capabilities: string[];
  education: { degree: string; institution: string; startYear: number; endYear?: number }[];
  publications: { title: string; venue: string; year: number; doi: string }[];
  orcid?: string;
  showsEmailDomain?: boolean;
  isModerator?: boolean;
  deletedDaysAgo?: number;
}

export interface SeedAttachment {
  fileName: string;
  mediaType: string;
  content: Buffer;
  /** Only for a task's file. */
  isPrivate?: boolean;
}

export interface SeedMessage {
  sender: ResearcherKey;
  daysAgo: number;
  body: string;
  attachment?: SeedAttachment;
  /** The recipient has not read it. Set only on the last messages of a conversation. */
  isUnread?: boolean;
}

export interface SeedProposal {
  proposer: ResearcherKey;
  daysAgo: number;
  estimatedInDays: number;
  approach: string;
  terms: string;
  attachments?: SeedAttachment[];
  contributionRoles?: ProposalRow['contributionRoles'];
  /** A later change of the terms, for a pending proposal. */
  edit?: { daysAgo: number; terms: string };
  /** `auto_declined` follows from accepting another proposal or closing the task. */
  outcome: 'pending' | 'accepted' | 'declined' | 'auto_declined' | 'withdrawn';
  /** Present when `outcome` is `accepted`, `declined` or `withdrawn`. */
  decidedDaysAgo?: number;
  /** Accepting it also posts the task again. */
  shouldRepublishTask?: boolean;
  /** The direct conversation between owner and proposer about this proposal. */
  messages?: SeedMessage[];
}

export interface SeedAmendment {
  proposer: ResearcherKey;
  daysAgo: number;
  terms?: string;
  deliverables?: string;
  dueInDays?: number;
  note: string;
  /** Without it, the amendment is pending, or lapses when the collaboration ends. */
  resolution?: {
    researcher: ResearcherKey;
    daysAgo: number;
    action: 'accept' | 'decline' | 'withdraw';
  };
}

export interface SeedEscalation {
  collaborator: ResearcherKey;
  daysAgo: number;
  details: string;
  ownerStatement?: { daysAgo: number; details: string };
  decision?: {
    moderator: ResearcherKey;
    daysAgo: number;
    action: 'dismiss' | 'close_as_delivered';
    reason: string;
  };
}

/** Starts when the task's accepted proposal is decided; completes at the second confirmation. */
export interface SeedCollaboration {
  milestones: { title: string; dueInDays?: number; isDone: boolean }[];
  messages: SeedMessage[];
  amendments?: SeedAmendment[];
  escalation?: SeedEscalation;
  confirmations?: { researcher: ResearcherKey; daysAgo: number }[];
  cancellation?: { researcher: ResearcherKey; daysAgo: number; reason: string };
  /** A single review stays hidden unless completion was at least 14 days ago. */
  reviews?: {
    author: ResearcherKey;
    daysAgo: number;
    rating: number;
    comment: string;
    reply?: { researcher: ResearcherKey; daysAgo: number; body: string };
  }[];
}

export interface SeedQuestion {
  asker: ResearcherKey;
  daysAgo: number;
  body: string;
  answer?: { daysAgo: number; body: string };
}

export interface SeedTask {
  key: string;
  owner: ResearcherKey;
  /** The status after all of the task's events. */
  status: 'open' | 'in_progress' | 'completed' | 'closed';
  visibility?: 'members' | 'link' | 'invited';
  type: 'instrument_run' | 'methods_review' | 'statistical_analysis' | 'coauthor' | 'other';
  title: string;
  objective: string;
  deliverables: string;
  privateDetails?: string;
  /** `fields`, `techniques` and `instruments` hold exact vocabulary labels. */
  fields: string[];
  techniques: string[];
  instruments: string[];
  daysAgo: number;
  startInDays: number;
  dueInDays: number;
  openTo: (
    'coauthorship' | 'acknowledgement' | 'instrument_time' | 'skill_exchange' | 'paid_work'
  )[];
  workMode?: 'remote' | 'samples_by_post' | 'on_site';
  /** ISO 3166-1 alpha-2 code. */
  country?: string;
  attachments?: SeedAttachment[];
  proposals?: SeedProposal[];
  /** The proposals sent before it keep the earlier deliverables. */
  edit?: { daysAgo: number; deliverables: string };
  collaboration?: SeedCollaboration;
  /** In tap order: the first is matched with the second, the third with the fourth. */
  similarIdeaTaps?: { researcher: ResearcherKey; daysAgo: number }[];
  /** The conversation between the first two tappers. */
  similarIdeaMessages?: SeedMessage[];
  questions?: SeedQuestion[];
  invitations?: { invitee: ResearcherKey; daysAgo: number }[];
  savedBy?: ResearcherKey[];
  closedDaysAgo?: number;
}

export interface SeedFollow {
  follower: ResearcherKey;
  followees: ResearcherKey[];
  daysAgo: number;
}

export interface SeedConnection {
  requester: ResearcherKey;
  addressee: ResearcherKey;
  daysAgo: number;
  /** Absent while the request is pending. */
  acceptedDaysAgo?: number;
  /** The pair's direct conversation. */
  messages?: SeedMessage[];
}

export interface SeedBlock {
  blocker: ResearcherKey;
  blocked: ResearcherKey;
  daysAgo: number;
}

export interface SeedReport {
  reporter: ResearcherKey;
  daysAgo: number;
  reason:
    'spam' | 'harassment' | 'impersonation' | 'authorship_for_sale' | 'personal_data' | 'other';
  details: string;
  target:
    | { type: 'task'; taskKey: string }
    | { type: 'user'; researcher: ResearcherKey }
    /** The last message from `sender` in their direct conversation with the reporter. */
    | { type: 'message'; sender: ResearcherKey };
}
