import { enterCode, submitEmail } from '../steps/signIn';
import { defineScenes } from './harness/defineScenes';

const LONG_EMAIL = 'maria.fernanda.de-albuquerque.cavalcanti@physical-chemistry.example.edu';

defineScenes('signIn', [
  { name: 'welcome', isStatic: true, setup: async () => ({}) },
  {
    name: 'email',
    isStatic: true,
    setup: async () => ({}),
    steps: (app) => app.getByRole('button', { name: 'Continue with email' }).click(),
    variants: { invalid: async () => ({ steps: (app) => submitEmail(app, 'maya@example') }) },
  },
  {
    name: 'code',
    isStatic: true,
    setup: async () => ({}),
    steps: async (app) => {
      await submitEmail(app, 'maya@example.edu');
      await enterCode(app, '0042');
    },
    variants: {
      long: async () => ({
        steps: async (app) => {
          await submitEmail(app, LONG_EMAIL);
          await enterCode(app, '000000');
        },
      }),
    },
  },
  {
    name: 'code-unanswered',
    isStatic: true,
    setup: async () => ({}),
    steps: async (app) => {
      await submitEmail(app, 'maya@example.edu');
      await app.dropNextResponse('/auth/verify');
      await enterCode(app, '000000');
      await app.getByRole('button', { name: 'Retry' }).click();
    },
  },
  {
    name: 'email-refused-offline',
    isStatic: true,
    setup: async () => ({}),
    steps: async (app) => {
      await app.getByRole('button', { name: 'Continue with email' }).waitFor();
      await app.goOffline();
      await submitEmail(app, 'maya@example.edu');
    },
  },
]);
