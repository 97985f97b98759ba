import { and, eq, isNotNull, sql } from 'drizzle-orm';
import {
  detailGrants,
  invitations,
  proposals,
  questions,
  savedTasks,
  similarIdeaTaps,
  tasks,
} from '../../../db/schema/index.ts';
import { isQuestionVisible, isTaskVisible } from '../../../db/visibility.ts';
import { selectTagLabels } from '../../tags/tagLabels.ts';
import { selectPerson, selectTask, type SectionLoader } from './section.ts';

export const TASK_SECTIONS: Record<string, SectionLoader> = {
  tasks: ({ db }, userId) =>
    db
      .select({
        id: tasks.id,
        title: tasks.title,
        type: tasks.type,
        objective: tasks.objective,
        deliverables: tasks.deliverables,
        fields: selectTagLabels(tasks.fieldIds),
        techniques: selectTagLabels(tasks.techniqueIds),
        instruments: selectTagLabels(tasks.instrumentIds),
        startDate: tasks.startDate,
        dueDate: tasks.dueDate,
        openTo: tasks.openTo,
        workMode: tasks.workMode,
        country: tasks.country,
        visibility: tasks.visibility,
        privateDetails: tasks.privateDetails,
        status: tasks.status,
        hiddenReason: tasks.hiddenReason,
        createdAt: tasks.createdAt,
      })
      .from(tasks)
      .where(and(eq(tasks.ownerId, userId), isTaskVisible(userId)))
      .orderBy(tasks.createdAt),

  proposals: ({ db }, userId) =>
    db
      .select({
        id: proposals.id,
        task: selectTask(userId, proposals.taskId),
        approach: proposals.approach,
        terms: proposals.terms,
        estimatedDate: proposals.estimatedDate,
        contributionRoles: proposals.contributionRoles,
        status: proposals.status,
        hiddenReason: proposals.hiddenReason,
        createdAt: proposals.createdAt,
      })
      .from(proposals)
      .where(eq(proposals.proposerId, userId))
      .orderBy(proposals.createdAt),

  questions: ({ db }, userId) =>
    db
      .select({
        task: selectTask(userId, questions.taskId),
        body: questions.body,
        hiddenReason: questions.hiddenReason,
        createdAt: questions.createdAt,
      })
      .from(questions)
      .where(eq(questions.askerId, userId))
      .orderBy(questions.createdAt),

  answers: ({ db }, userId) =>
    db
      .select({
        taskId: questions.taskId,
        question: sql`case when ${isQuestionVisible(userId)} then ${questions.body} end`,
        answer: questions.answer,
        answerHiddenReason: questions.answerHiddenReason,
        answeredAt: questions.answeredAt,
      })
      .from(questions)
      .innerJoin(tasks, eq(tasks.id, questions.taskId))
      .where(and(eq(tasks.ownerId, userId), isNotNull(questions.answeredAt)))
      .orderBy(questions.answeredAt),

  savedTasks: ({ db }, userId) =>
    db
      .select({ task: selectTask(userId, savedTasks.taskId), createdAt: savedTasks.createdAt })
      .from(savedTasks)
      .where(eq(savedTasks.userId, userId))
      .orderBy(savedTasks.createdAt),

  similarIdeaTaps: ({ db }, userId) =>
    db
      .select({
        task: selectTask(userId, similarIdeaTaps.taskId),
        isActive: similarIdeaTaps.isActive,
        conversationId: similarIdeaTaps.conversationId,
        createdAt: similarIdeaTaps.createdAt,
      })
      .from(similarIdeaTaps)
      .where(eq(similarIdeaTaps.userId, userId))
      .orderBy(similarIdeaTaps.createdAt),

  invitationsSent: ({ db }, userId) =>
    db
      .select({
        taskId: invitations.taskId,
        person: selectPerson(userId, invitations.userId),
        createdAt: invitations.createdAt,
      })
      .from(invitations)
      .innerJoin(tasks, eq(tasks.id, invitations.taskId))
      .where(eq(tasks.ownerId, userId))
      .orderBy(invitations.createdAt),

  detailGrantsGiven: ({ db }, userId) =>
    db
      .select({
        taskId: detailGrants.taskId,
        person: selectPerson(userId, detailGrants.userId),
        createdAt: detailGrants.createdAt,
      })
      .from(detailGrants)
      .innerJoin(tasks, eq(tasks.id, detailGrants.taskId))
      .where(eq(tasks.ownerId, userId))
      .orderBy(detailGrants.createdAt),

  // The details themselves are the owner's data.
  detailGrantsReceived: ({ db }, userId) =>
    db
      .select({ task: selectTask(userId, detailGrants.taskId), createdAt: detailGrants.createdAt })
      .from(detailGrants)
      .where(eq(detailGrants.userId, userId))
      .orderBy(detailGrants.createdAt),

  invitationsReceived: ({ db }, userId) =>
    db
      .select({ task: selectTask(userId, invitations.taskId), createdAt: invitations.createdAt })
      .from(invitations)
      .where(eq(invitations.userId, userId))
      .orderBy(invitations.createdAt),
};
