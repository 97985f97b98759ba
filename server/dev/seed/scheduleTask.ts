import { inviteResearcher } from '../../src/modules/matching/invitations.ts';
import { sendMatchAlerts } from '../../src/modules/matching/sendMatchAlerts.ts';
import { answerQuestion, askQuestion } from '../../src/modules/questions/writeQuestion.ts';
import { setSimilarIdea } from '../../src/modules/similarIdeas/setSimilarIdea.ts';
import { closeTask } from '../../src/modules/tasks/closeTask.ts';
import { publishTask } from '../../src/modules/tasks/publishTask.ts';
import { saveTask } from '../../src/modules/tasks/savedTasks.ts';
import { createTaskRequestSchema } from '../../src/modules/tasks/schemas.ts';
import { updateTask } from '../../src/modules/tasks/updateTask.ts';
import type { SeedTask } from './data/types.ts';
import { scheduleMessages } from './scheduleMessages.ts';
import { scheduleProposal } from './scheduleProposal.ts';
import type { Timeline } from './Timeline.ts';
import { uploadFiles } from './uploadFiles.ts';

function scheduleQuestions(timeline: Timeline, task: SeedTask, taskId: string): void {
  for (const { asker, daysAgo, body, answer } of task.questions ?? []) {
    timeline.schedule(daysAgo, async (context) => {
      const questionId = await askQuestion(context, timeline.getUser(asker).id, taskId, body);
      if (answer) {
        timeline.schedule(answer.daysAgo, (context) =>
          answerQuestion(context, timeline.getUser(task.owner).id, questionId, answer.body),
        );
      }
    });
  }
}

function scheduleSimilarIdeas(timeline: Timeline, task: SeedTask, taskId: string): void {
  for (const [index, { researcher, daysAgo }] of (task.similarIdeaTaps ?? []).entries()) {
    timeline.schedule(daysAgo, async (context) => {
      const userId = timeline.getUser(researcher).id;
      const { conversationId } = await setSimilarIdea(context, userId, taskId, true);
      const completesFirstPair = index === 1;
      if (completesFirstPair && conversationId) {
        scheduleMessages(timeline, task.similarIdeaMessages, async () => conversationId);
      }
    });
  }
}

export function scheduleTask(timeline: Timeline, task: SeedTask): void {
  // The schema drops the properties that are not part of the request.
  const request = createTaskRequestSchema.parse({
    ...task,
    startDate: timeline.getDate(task.startInDays),
    dueDate: timeline.getDate(task.dueInDays),
  });

  timeline.schedule(task.daysAgo, async (context) => {
    const owner = timeline.getUser(task.owner);
    const files = await uploadFiles(context, owner.id, task.attachments);
    const taskId = await publishTask(context, owner.id, { ...request, files });
    timeline.taskIds.set(task.key, taskId);
    await sendMatchAlerts(context);
    for (const researcher of task.savedBy ?? []) {
      await saveTask(context, timeline.getUser(researcher).id, taskId);
    }

    for (const { invitee, daysAgo } of task.invitations ?? []) {
      timeline.schedule(daysAgo, (context) =>
        inviteResearcher(context, owner.id, taskId, timeline.getUser(invitee).id),
      );
    }
    scheduleQuestions(timeline, task, taskId);
    scheduleSimilarIdeas(timeline, task, taskId);
    task.proposals?.forEach((proposal) => scheduleProposal(timeline, task, proposal));
    const { edit } = task;
    if (edit) {
      timeline.schedule(edit.daysAgo, (context) =>
        updateTask(context, owner.id, taskId, { deliverables: edit.deliverables }),
      );
    }
    if (task.closedDaysAgo !== undefined) {
      timeline.schedule(task.closedDaysAgo, (context) => closeTask(context, owner.id, taskId));
    }
  });
}
