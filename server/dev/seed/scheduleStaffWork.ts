import { actDirectly } from '../../src/modules/moderation/actDirectly.ts';
import { createReport } from '../../src/modules/moderation/createReport.ts';
import { renameCustomTag } from '../../src/modules/moderation/customTags/changeCustomTag.ts';
import { updateProfile } from '../../src/modules/profiles/updateProfile.ts';
import { answerQuestion, askQuestion } from '../../src/modules/questions/writeQuestion.ts';
import { resolveTags } from '../../src/modules/tags/resolveTags.ts';
import type { ResearcherKey } from './data/types.ts';
import type { Timeline } from './Timeline.ts';

/** A reported answer, a direct action, a case that needs another moderator and custom tags. */
export function scheduleStaffWork(timeline: Timeline): void {
  timeline.schedule(1.2, async (context) => {
    const getId = (key: ResearcherKey): string => timeline.getUser(key).id;

    async function createAnswer(
      asker: ResearcherKey,
      body: string,
      answer: string,
    ): Promise<string> {
      const id = await askQuestion(context, getId(asker), timeline.getTaskId('author-slots'), body);
      await answerQuestion(context, getId('victor'), id, answer);
      return id;
    }

    await createReport(context, getId('hiro'), {
      targetType: 'answer',
      targetId: await createAnswer('hiro', 'What would I contribute?', 'Money. Are you slow?'),
      reason: 'harassment',
    });
    await actDirectly(context, getId('robin'), {
      targetType: 'answer',
      targetId: await createAnswer(
        'kwame',
        'Do the journals know?',
        'Mind your own business, fool.',
      ),
      action: 'hide',
      reason: 'It insults the person who asked.',
    });
    await createReport(context, getId('victor'), {
      targetType: 'user',
      targetId: getId('robin'),
      reason: 'other',
      details: 'This moderator keeps hiding my posts.',
    });
    await updateProfile(context, getId('victor'), {
      methods: ['Sientific writing', 'Guaranteed publication', 'Grant gostwriting'],
    });
    for (const tagId of await resolveTags(context, 'method', ['Grant gostwriting'], 'methods')) {
      await renameCustomTag(context, getId('robin'), tagId, {
        label: 'Grant ghostwriting',
        reason: 'A typo.',
      });
    }
  });
}
