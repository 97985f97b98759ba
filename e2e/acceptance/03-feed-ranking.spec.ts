import { createTask, createUser } from '../../server/test/factories';
import { expect, test } from '../support/fixtures';

test('check 3: For You lists a task with the user’s field and instrument before a newer one without overlap', async ({
  server,
  openApp,
}) => {
  const expertise = { fields: ['Materials chemistry'], instruments: ['Diffractometer'] };
  const owner = await createUser(server.context);
  await createTask(server.context, owner, { title: 'Matching task', ...expertise });
  await createTask(server.context, owner, { title: 'Unrelated task', fields: ['History'] });

  const app = await openApp({ user: await createUser(server.context, expertise) });

  await expect(app.getByTestId('task-card')).toContainText(['Matching task', 'Unrelated task']);
});
