import assert from 'node:assert/strict';
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runCommand } from './runCommand';

const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'assets', 'package.json'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // NetInfo
  'ACCESS_WIFI_STATE', // NetInfo
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // expo-notifications
  'VIBRATE', // Haptics
];

const EXPECTED_IOS_PERMISSIONS = [
  'NSLocalNetworkUsageDescription', // expo-dev-client, whose build phase removes it from a release
  'NSPhotoLibraryAddUsageDescription', // "Save Image" in the share sheet
  'NSPhotoLibraryUsageDescription',
];

/** Generates the iOS and Android projects in `projectDirectory` and checks their permissions. */
export function checkNativeProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runCommand('npx', ['expo', 'prebuild', '--no-install'], projectDirectory);

  assert.deepEqual(readAndroidPermissions(projectDirectory), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(readIosPermissions(projectDirectory), EXPECTED_IOS_PERMISSIONS);
  console.log('prebuild: both native projects request only the expected permissions');
}

/** Applies Gradle's merge rule: the app's and the libraries' permissions, less those the app removes. */
function readAndroidPermissions(projectDirectory: string): string[] {
  const manifestPaths = [
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    ...globSync(
      path.join(REPOSITORY_ROOT, 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml'),
    ),
  ];
  const requestedNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const manifest = readFileSync(manifestPath, 'utf8');
    for (const [element, name = ''] of manifest.matchAll(
      /<uses-permission[^>]*?name="[\w.]*?(\w+)"[^>]*>/g,
    )) {
      (element.includes('tools:node="remove"') ? removedNames : requestedNames).add(name);
    }
  }
  return [...requestedNames].filter((name) => !removedNames.has(name)).sort();
}

function readIosPermissions(projectDirectory: string): string[] {
  const propertyList = readFileSync(path.join(projectDirectory, 'ios/Etal/Info.plist'), 'utf8');
  return [...(propertyList.match(/NS\w+UsageDescription/g) ?? [])].sort();
}
