import { addReleaseSigning } from './withReleaseSigning';

jest.mock('expo/config-plugins', () => ({}));

const BUILD_GRADLE = `
android {
    signingConfigs {
        debug { storeFile file('debug.keystore') }
    }
    buildTypes {
        debug { signingConfig signingConfigs.debug }
        release { signingConfig signingConfigs.debug }
    }
}`;

test('addReleaseSigning signs the release build type with the release configuration', () => {
  expect(addReleaseSigning(BUILD_GRADLE)).toContain(
    'release { signingConfig signingConfigs.release }',
  );
});

test('addReleaseSigning keeps the debug key for the debug build type', () => {
  expect(addReleaseSigning(BUILD_GRADLE)).toContain('debug { signingConfig signingConfigs.debug }');
});

test('addReleaseSigning changes nothing when it runs a second time', () => {
  const modifiedGradle = addReleaseSigning(BUILD_GRADLE);

  expect(addReleaseSigning(modifiedGradle)).toBe(modifiedGradle);
});

test('addReleaseSigning throws when the template has no release build type', () => {
  expect(() => addReleaseSigning('android { signingConfigs { } }')).toThrow('has no match');
});
