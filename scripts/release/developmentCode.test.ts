import { assertNoDevelopmentCode } from './developmentCode';

test.each(['dev/seed/users.js', '/test/fakeApi.ts', 'modules/tasks/tasks.test.js'])(
  'assertNoDevelopmentCode throws when the artifact includes %s',
  (path) => {
    expect(() => assertNoDevelopmentCode('bundle', [{ path, content: '' }])).toThrow(path);
  },
);

test('assertNoDevelopmentCode throws when a production file defines a fake', () => {
  const sourceFiles = [{ path: 'mail/mailer.js', content: 'class FakeMailer {}' }];

  expect(() => assertNoDevelopmentCode('bundle', sourceFiles)).toThrow('mail/mailer.js');
});

test('assertNoDevelopmentCode throws when there are no files', () => {
  expect(() => assertNoDevelopmentCode('bundle', [])).toThrow('no source files');
});

test('assertNoDevelopmentCode accepts a directory whose name only starts with dev', () => {
  const sourceFiles = [{ path: 'services/device/index.ts', content: '' }];

  expect(() => assertNoDevelopmentCode('bundle', sourceFiles)).not.toThrow();
});
