import { expect, test } from 'vitest';
import { createTask, createUser } from '../../../test/factories.ts';
import { createTestOffering } from '../../../test/offeringFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function saveInstruments(user, instruments: string[]) {
  return (await server.as(user).patch('/me', { instruments })).body.instruments;
}

test('PATCH /me respells a custom tag that only the viewer uses', async () => {
  const user = await createUser(server.context, { instruments: ['nanosims 50l'] });
  await createTask(server.context, user, { instruments: ['nanosims 50l'] });

  expect(await saveInstruments(user, ['NanoSIMS 50L'])).toEqual(['NanoSIMS 50L']);
});

test('PATCH /me takes the new spelling when the list also has the old one', async () => {
  const user = await createUser(server.context, { instruments: ['nanosims 50l'] });

  expect(await saveInstruments(user, ['nanosims 50l', 'NanoSIMS-50L'])).toEqual(['NanoSIMS-50L']);
});

test('PATCH /me keeps the spelling of a tag on another profile', async () => {
  await createUser(server.context, { instruments: ['nanosims 50l'], profileCompletedAt: null });
  const user = await createUser(server.context, { instruments: ['nanosims 50l'] });

  expect(await saveInstruments(user, ['NanoSIMS 50L'])).toEqual(['nanosims 50l']);
});

test('PATCH /me keeps the spelling of a tag on another user’s closed task', async () => {
  const owner = await createUser(server.context);
  await createTask(server.context, owner, { instruments: ['nanosims 50l'], status: 'closed' });

  expect(await saveInstruments(await createUser(server.context), ['NanoSIMS 50L'])).toEqual([
    'nanosims 50l',
  ]);
});

test('PATCH /me keeps the spelling of a vocabulary tag', async () => {
  const user = await createUser(server.context);

  expect(await saveInstruments(user, ['diffractometers'])).toEqual(['Diffractometer']);
});

test('PATCH /tasks/:id respells a custom tag that only the owner uses', async () => {
  const owner = await createUser(server.context);
  const task = await createTask(server.context, owner, { techniques: ['moth tickling'] });

  const { body } = await server
    .as(owner)
    .patch(`/tasks/${task.id}`, { techniques: ['Moth Tickling'] });

  expect(body.techniques).toEqual(['Moth Tickling']);
});

test('search finds a task by a word of its respelled tag', async () => {
  const owner = await createUser(server.context);
  const task = await createTask(server.context, owner, { instruments: ['quokkatickler'] });
  await saveInstruments(owner, ['Quokka tickler']);

  const { body } = await server.as(owner).get('/search?scope=tasks&q=tickler');

  expect(body.items).toMatchObject([{ id: task.id }]);
});

test('PATCH /me keeps the spelling of a tag on another user’s offering', async () => {
  const owner = await createUser(server.context);
  await createTestOffering(server.context, owner, { instruments: ['nanosims 50l'] });

  expect(await saveInstruments(await createUser(server.context), ['NanoSIMS 50L'])).toEqual([
    'nanosims 50l',
  ]);
});
