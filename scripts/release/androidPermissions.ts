import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from './runCommand';

/** Gradle downloads these libraries at build time, so their manifests are not in node_modules. */
const PERMISSIONS_BY_MAVEN_ARTIFACT = {
  'androidx.biometric:biometric:1.1.0': [
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
  'com.android.installreferrer:installreferrer:2.2': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging:25.0.1': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger:1.1.22': [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

function readModuleFiles(filePattern: string): string[] {
  const pattern = path.join(REPOSITORY_ROOT, 'node_modules/{*,@*/*}/android', filePattern);
  return globSync(pattern).map((filePath) => readFileSync(filePath, 'utf8'));
}

/** Throws when a module has changed an artifact's version, which can change its permissions. */
function listMavenPermissions(): string[] {
  const gradleFiles = readModuleFiles('build.gradle*');
  return Object.entries(PERMISSIONS_BY_MAVEN_ARTIFACT).flatMap(([artifact, permissions]) => {
    if (!gradleFiles.some((gradleFile) => gradleFile.includes(artifact))) {
      throw new Error(`No module depends on ${artifact}. Update PERMISSIONS_BY_MAVEN_ARTIFACT`);
    }
    return permissions;
  });
}

/** Applies Gradle's merge rule: the app's and the libraries' permissions, less those the app removes. */
export function listAndroidPermissions(appManifest: string): string[] {
  const requestedNames = new Set(listMavenPermissions());
  const removedNames = new Set<string>();
  for (const manifest of [appManifest, ...readModuleFiles('src/main/AndroidManifest.xml')]) {
    for (const [element, name = ''] of manifest.matchAll(
      /<uses-permission[^>]*?name="([\w.]+)"[^>]*>/g,
    )) {
      (element.includes('tools:node="remove"') ? removedNames : requestedNames).add(name);
    }
  }
  return [...requestedNames].filter((name) => !removedNames.has(name)).sort();
}
