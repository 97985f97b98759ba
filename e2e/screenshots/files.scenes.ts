import type { Context } from '../../server/src/context';
import { createReport } from '../../server/src/modules/moderation/createReport';
import { setProposalFiles } from '../../server/src/modules/proposals/proposalFiles';
import { setTaskFiles } from '../../server/src/modules/tasks/taskFiles';
import { createUpload } from '../../server/test/attachmentFactories';
import { createProposal, createTask, createUser, type TestUser } from '../../server/test/factories';
import { pickFile, type TestFile } from '../steps/files';
import { fillWizardUntilTimeline } from '../steps/tasks';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

const LONG_NAME = '土壌サンプル一覧_drought_plots_and_controls_2027_final_revised.xlsx';
const UPLOAD_URL = '**/attachments/**';

function buildFile(name: string, kilobyteCount: number): TestFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.alloc(kilobyteCount * 1024) };
}

async function createRequest(
  context: Context,
  privateName = 'sample-sheet.xlsx',
): Promise<{ owner: TestUser; visitor: TestUser; taskId: string }> {
  const owner = await createUser(context, { displayName: 'Ingrid Solberg' });
  const { id: taskId } = await createTask(context, owner, {
    title: '16S sequencing of 48 soil samples',
    objective: 'We extract as in 10.1000/soil.2024.17. The pilot is at https://example.org/pilot.',
    similarCount: 4,
  });
  await setTaskFiles(context, owner.id, taskId, [
    {
      id: await createUpload(context, owner, 'protocol.pdf', ' '.repeat(245_000)),
      isPrivate: false,
    },
    { id: await createUpload(context, owner, privateName, ' '.repeat(18_000)), isPrivate: true },
  ]);
  return { owner, taskId, visitor: await createUser(context, { displayName: 'Tomás Ferreira' }) };
}

function scrollToText(text: string): (app: Device) => Promise<void> {
  return (app) =>
    app
      .getByText(text, { exact: true })
      .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

function setUpTask(role: 'owner' | 'visitor', privateName?: string): SceneSetup {
  return async ({ server }) => {
    const request = await createRequest(server.context, privateName);
    return { user: request[role], link: `tasks/${request.taskId}` };
  };
}

async function chooseDueDate(app: Device): Promise<void> {
  await fillWizardUntilTimeline(app);
  await app.getByRole('button', { name: '1 month' }).click();
}

/** Makes later uploads report 60% and stay there. */
function stallUploads(app: Device): Promise<void> {
  return app.page.evaluate(() => {
    XMLHttpRequest.prototype.send = function reportProgress(): void {
      this.upload.dispatchEvent(new ProgressEvent('progress', { loaded: 60, total: 100 }));
    };
  });
}

/** Attaches one file in the wizard's review step, and then runs `attachSecondFile`. */
function setUpReview(attachSecondFile: (app: Device) => Promise<void>): SceneSetup {
  return async ({ server }) => ({
    user: await createUser(server.context),
    steps: async (app) => {
      await chooseDueDate(app);
      await app.getByRole('button', { name: 'Review' }).click();
      await pickFile(app, buildFile('protocol.pdf', 240), { isFirst: true });
      await app.getByText('240 kB · Everyone on Etal').waitFor();
      await attachSecondFile(app);
      await scrollToText('protocol.pdf')(app);
    },
  });
}

defineScenes('files', [
  {
    name: 'dates',
    isStatic: true,
    setup: async ({ server }) => ({ user: await createUser(server.context) }),
    steps: chooseDueDate,
  },
  {
    name: 'wizard',
    isStatic: true,
    setup: setUpReview(async (app) => {
      await pickFile(app, buildFile('sample-sheet.xlsx', 18));
      await app.getByRole('button', { name: 'Make sample-sheet.xlsx private' }).click();
      await app.getByText('18 kB · Private').waitFor();
    }),
    variants: {
      uploading: setUpReview(async (app) => {
        await stallUploads(app);
        await pickFile(app, buildFile('sample-sheet.xlsx', 4200));
        await app.getByRole('progressbar', { name: 'Uploading sample-sheet.xlsx' }).waitFor();
      }),
      'not-uploaded': setUpReview(async (app) => {
        await app.page.route(UPLOAD_URL, (route) => route.abort());
        await pickFile(app, buildFile(LONG_NAME, 18));
        await app.getByRole('button', { name: /^Retry/ }).waitFor();
        await app.getByRole('button', { name: 'Publish' }).click();
      }),
      waiting: setUpReview(async (app) => {
        await app.goOffline();
        await pickFile(app, buildFile('sample-sheet.xlsx', 18));
        await app.getByText('Waiting for a connection').waitFor();
      }),
      refused: setUpReview(async (app) => {
        await pickFile(app, buildFile('reads.fastq', 11 * 1024));
        await app.getByText(/^A file can be up to/).waitFor();
      }),
    },
  },
  {
    name: 'task',
    isStatic: true,
    setup: setUpTask('visitor'),
    steps: scrollToText('protocol.pdf'),
  },
  {
    name: 'task-owner',
    isStatic: true,
    setup: setUpTask('owner'),
    steps: scrollToText('protocol.pdf'),
    variants: { long: setUpTask('owner', LONG_NAME) },
  },
  {
    name: 'proposal-form',
    isStatic: true,
    setup: setUpTask('visitor'),
    steps: (app) => app.getByRole('button', { name: 'Send proposal' }).click(),
  },
  {
    name: 'proposal',
    isStatic: true,
    setup: async ({ server: { context } }) => {
      const { owner, visitor, taskId } = await createRequest(context);
      const { id } = await createProposal(context, { id: taskId }, visitor);
      const fileId = await createUpload(context, visitor, 'quote.pdf', ' '.repeat(96_000));
      await setProposalFiles(context, visitor.id, id, [fileId]);
      return { user: owner, link: `proposals/${id}` };
    },
  },
  {
    name: 'case',
    isStatic: true,
    setup: async ({ server: { context } }) => {
      const { visitor, taskId } = await createRequest(context);
      await createReport(context, visitor.id, {
        targetType: 'task',
        targetId: taskId,
        reason: 'personal_data',
      });
      return { user: await createUser(context, { isModerator: true }), link: 'staff' };
    },
    steps: (app) => app.getByText('16S sequencing').click(),
  },
]);
