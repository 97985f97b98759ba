import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { expo } from '../../app.json';
import { listAndroidPermissions } from './androidPermissions';
import { REPOSITORY_ROOT, runCommand } from './runCommand';

const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'assets', 'package.json', 'plugins'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // NetInfo
  'android.permission.ACCESS_WIFI_STATE', // NetInfo
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED', // expo-notifications
  'android.permission.VIBRATE', // Haptics
];

const EXPECTED_IOS_PERMISSIONS = [
  'NSLocalNetworkUsageDescription', // expo-dev-client, whose build phase removes it from a release
  'NSPhotoLibraryAddUsageDescription', // "Save Image" in the share sheet
  'NSPhotoLibraryUsageDescription',
];

/** Generates the iOS and Android projects in `projectDirectory` and checks their settings. */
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

  checkAndroidProject(path.join(projectDirectory, 'android/app'));
  checkIosProject(path.join(projectDirectory, 'ios'));
  console.log('prebuild: permissions, build numbers and release signing are as expected');
}

function checkAndroidProject(appDirectory: string): void {
  const manifest = readFileSync(path.join(appDirectory, 'src/main/AndroidManifest.xml'), 'utf8');
  assert.deepEqual(listAndroidPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);

  const buildGradle = readFileSync(path.join(appDirectory, 'build.gradle'), 'utf8');
  assert.equal(buildGradle.match(/versionCode (\d+)/)?.[1], String(expo.android.versionCode));
  assert.match(buildGradle, /signingConfigs \{\s*release \{[^}]*'ETAL_UPLOAD_STORE_FILE'/);
  assert.match(buildGradle, /release \{[^}]*signingConfig signingConfigs\.release/);
}

function checkIosProject(iosDirectory: string): void {
  const propertyList = readFileSync(path.join(iosDirectory, 'Etal/Info.plist'), 'utf8');
  assert.deepEqual(propertyList.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_PERMISSIONS);
  assert.equal(
    propertyList.match(/CFBundleVersion<\/key>\s*<string>(.*?)</)?.[1],
    expo.ios.buildNumber,
  );

  // This Expo command is what loads EXPO_PUBLIC_API_URL from `.env.local` during an Xcode build.
  const project = readFileSync(path.join(iosDirectory, 'Etal.xcodeproj/project.pbxproj'), 'utf8');
  assert.ok(project.includes('export:embed'), 'project.pbxproj has no "export:embed" build phase');
}
