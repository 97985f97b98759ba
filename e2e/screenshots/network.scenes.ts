import { createConnection, createUser } from '../../server/test/factories';
import { defineScenes, type SceneSetup } from './harness/defineScenes';
import { pressButtons } from './harness/pressButtons';

const PEOPLE = [
  { displayName: 'Lena Brandt', careerStage: 'phd', emailDomain: 'example.se' },
  { displayName: 'Hiro Tanaka', careerStage: 'lab_head', emailDomain: 'example.ac.jp' },
  { displayName: 'Aditi Nair', careerStage: 'phd', affiliation: 'Example Institute' },
  { displayName: 'Kwame Asante', careerStage: 'postdoc', emailDomain: 'example.edu' },
  { displayName: 'Sofia Ruiz de Alarcón y Mendoza', careerStage: 'independent' },
] as const;

const openNetwork =
  (segment: string): SceneSetup =>
  async ({ server, apiAs }) => {
    const user = await createUser(server.context);
    for (const [index, person] of PEOPLE.entries()) {
      const other = await createUser(server.context, person);
      await apiAs(other).PUT('/users/{id}/follow', { params: { path: { id: user.id } } });
      if (index < 2) {
        await createConnection(server.context, user, other);
        await apiAs(user).PUT('/users/{id}/follow', { params: { path: { id: other.id } } });
      } else {
        const [requester, addressee] = index < 4 ? [other, user] : [user, other];
        await apiAs(requester).POST('/connections', { body: { addresseeId: addressee.id } });
      }
    }
    return { user, link: `network?segment=${segment}` };
  };

const openEmptyNetwork =
  (segment: string): SceneSetup =>
  async ({ server }) => ({
    user: await createUser(server.context),
    link: `network?segment=${segment}`,
  });

defineScenes('network', [
  ...['connections', 'requests', 'followers', 'following'].map((segment) => ({
    name: segment,
    setup: openNetwork(segment),
    variants: { empty: openEmptyNetwork(segment) },
  })),
  {
    name: 'remove-dialog',
    setup: openNetwork('connections'),
    steps: pressButtons('Remove Lena Brandt'),
    isStatic: true,
  },
]);
