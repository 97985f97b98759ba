import { and, between, desc, eq, exists, isNull, or } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import {
  amendments,
  attachments,
  collaborations,
  conversationAttachments,
  conversationMembers,
  messages,
  offerings,
  proposals,
  publications,
  tasks,
  users,
} from '../../db/schema/index.ts';
import {
  isMessageContentVisible,
  isOfferingVisible,
  isProposalVisible,
  isTaskVisible,
} from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { attachmentColumns } from '../attachments/schemas.ts';
import { getPartnerId, isCollaborationMember } from '../collaborations/members.ts';
import { selectProposalFiles } from '../attachments/sharedAttachments.ts';
import { buildMessage } from '../conversations/getMessages.ts';
import { isMember } from '../conversations/membership.ts';
import { getTargetNoun } from '../notifications/notificationTypes.ts';
import { listEducation } from '../profiles/education.ts';
import { selectTagLabels } from '../tags/tagLabels.ts';
import { selectPrivateDetails } from '../tasks/detailGrants.ts';
import { selectTaskFiles } from '../tasks/taskFiles.ts';
import type { ContentTarget, ContentType } from './schemas.ts';
import {
  captureAnswer,
  captureQuestion,
  captureReview,
  captureReviewReply,
} from './captureFeedback.ts';
import { buildSnapshot, type Capture, type CapturedTarget } from './snapshot.ts';

const PRECEDING_MESSAGE_COUNT = 5;
const PUBLICATION_COUNT = 20;

const captureTask: Capture = async ({ db }, viewerId, id) => {
  const [row] = await db
    .select({
      ownerId: tasks.ownerId,
      title: tasks.title,
      objective: tasks.objective,
      deliverables: tasks.deliverables,
      privateDetails: selectPrivateDetails(viewerId),
      tags: selectTagLabels(tasks.tagIds),
      files: selectTaskFiles(viewerId),
    })
    .from(tasks)
    .where(and(eq(tasks.id, id), isTaskVisible(viewerId)));
  if (!row) {
    return undefined;
  }
  const { ownerId, title, objective, deliverables, privateDetails, tags } = row;
  return {
    authorId: ownerId,
    snapshot: {
      ...buildSnapshot(title, {
        objective,
        deliverables,
        privateDetails,
        tags: tags.join(', '),
      }),
      files: row.files,
    },
  };
};

/** Ignores blocks, so that a user cannot escape a report by blocking first. */
const captureUser: Capture = async (context, viewerId, id) => {
  const sharedConversations = context.db
    .select()
    .from(conversationMembers)
    .where(and(eq(conversationMembers.userId, viewerId), eq(conversationMembers.otherUserId, id)));
  const [row] = await context.db
    .select({ user: users, tags: selectTagLabels(users.tagIds) })
    .from(users)
    .where(
      and(
        eq(users.id, id),
        isNull(users.deletedAt),
        or(eq(users.isListed, true), eq(users.id, viewerId), exists(sharedConversations)),
      ),
    );
  if (!row) {
    return undefined;
  }
  const { user, tags } = row;
  const education = await listEducation(context, id);
  const latestPublications = await context.db
    .select({ title: publications.title, year: publications.year })
    .from(publications)
    .where(eq(publications.userId, id))
    .orderBy(desc(publications.year))
    .limit(PUBLICATION_COUNT);
  return {
    authorId: id,
    snapshot: {
      ...buildSnapshot(user.displayName, {
        affiliation: user.affiliation,
        orcid: user.orcid,
        bio: user.bio,
        tags: tags.join(', '),
        skills: [...user.skills, ...user.capabilities].join(', '),
        education: education.map((entry) => `${entry.degree}, ${entry.institution}`).join('\n'),
        publications: latestPublications.map(({ title, year }) => `${title} (${year})`).join('\n'),
      }),
      photoId: user.photoId ?? undefined,
    },
  };
};

const captureMessage: Capture = async ({ db }, viewerId, id) => {
  const [reported] = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.id, id),
        isMember(viewerId, messages.conversationId),
        isMessageContentVisible(),
      ),
    );
  if (!reported) {
    return undefined;
  }
  const rows = await db
    .select({ message: messages, attachment: attachmentColumns })
    .from(messages)
    .leftJoin(conversationAttachments, eq(conversationAttachments.messageId, messages.id))
    .leftJoin(attachments, eq(attachments.id, conversationAttachments.attachmentId))
    .where(
      and(
        eq(messages.conversationId, reported.conversationId),
        between(messages.sequence, reported.sequence - PRECEDING_MESSAGE_COUNT, reported.sequence),
      ),
    )
    .orderBy(messages.sequence);
  const thread = rows
    .map((row) => buildMessage(row, viewerId))
    .map((message) => ({
      id: message.id,
      isByReporter: message.senderId === viewerId,
      isReported: message.id === id,
      body: message.body,
      attachment: message.attachment,
      sentAt: message.sentAt,
    }));
  const headline = reported.body || (thread.at(-1)?.attachment?.fileName ?? '');
  return { authorId: reported.senderId, snapshot: { headline, properties: [], messages: thread } };
};

const captureProposal: Capture = async ({ db }, viewerId, id) => {
  const [row] = await db
    .select({ proposal: proposals, task: tasks.title, files: selectProposalFiles() })
    .from(proposals)
    .innerJoin(tasks, eq(tasks.id, proposals.taskId))
    .where(and(eq(proposals.id, id), isProposalVisible(viewerId)));
  if (!row) {
    return undefined;
  }
  const { proposerId, approach, terms } = row.proposal;
  return {
    authorId: proposerId,
    snapshot: { ...buildSnapshot(approach, { approach, terms, task: row.task }), files: row.files },
  };
};

const captureAmendment: Capture = async ({ db }, viewerId, id) => {
  const [row] = await db
    .select({ amendment: amendments, collaboration: collaborations })
    .from(amendments)
    .innerJoin(collaborations, eq(collaborations.id, amendments.collaborationId))
    .where(
      and(eq(amendments.id, id), isNull(amendments.hiddenAt), isCollaborationMember(viewerId)),
    );
  if (!row) {
    return undefined;
  }
  const { proposerId, note, terms, deliverables } = row.amendment;
  return {
    authorId: proposerId,
    affectedUserId: getPartnerId(row.collaboration, proposerId),
    snapshot: buildSnapshot(row.collaboration.title, { note, terms, deliverables }),
  };
};

const captureOffering: Capture = async ({ db }, viewerId, id) => {
  const [row] = await db
    .select({ offering: offerings, tags: selectTagLabels(offerings.tagIds) })
    .from(offerings)
    .where(and(eq(offerings.id, id), isOfferingVisible(viewerId)));
  if (!row) {
    return undefined;
  }
  const { ownerId, title, description } = row.offering;
  return {
    authorId: ownerId,
    snapshot: buildSnapshot(title, { description, tags: row.tags.join(', ') }),
  };
};

const CAPTURE_BY_TYPE: Record<ContentType, Capture> = {
  task: captureTask,
  user: captureUser,
  message: captureMessage,
  proposal: captureProposal,
  review: captureReview,
  question: captureQuestion,
  answer: captureAnswer,
  offering: captureOffering,
  amendment: captureAmendment,
  review_reply: captureReviewReply,
};

/** Reads a target as the reporter sees it, and throws a 404 if they cannot. */
export async function captureTarget(
  context: Context,
  viewerId: string,
  { targetType, targetId }: ContentTarget,
): Promise<CapturedTarget> {
  const captured = await CAPTURE_BY_TYPE[targetType](context, viewerId, targetId);
  if (!captured) {
    throw createNotFoundError(getTargetNoun(targetType), targetId);
  }
  return captured;
}
