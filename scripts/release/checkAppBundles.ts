import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertNoDevelopmentCode, type SourceFile } from './developmentCode';
import { runCommand } from './runCommand';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_500_000;

/** Exports the Hermes bytecode of both platforms and checks its size and its sources. */
export function checkAppBundles(outputDirectory: string): void {
  runCommand('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { size } = statSync(bundlePath);
    if (size > MAX_BYTECODE_BYTES) {
      throw new Error(
        `The ${platform} bytecode has ${size} bytes, expected at most ${MAX_BYTECODE_BYTES}`,
      );
    }
    const sourceFiles = readProjectSources(`${bundlePath}.map`);
    assertNoDevelopmentCode(`The ${platform} bundle`, sourceFiles);
    console.log(
      `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, no development code in ${sourceFiles.length} files`,
    );
  }
}

function readProjectSources(sourceMapPath: string): SourceFile[] {
  const sourceMap: { sources: string[]; sourcesContent: (string | null)[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources
    .map((sourcePath, index) => ({
      path: sourcePath,
      content: sourceMap.sourcesContent[index] ?? '',
    }))
    .filter((sourceFile) => !sourceFile.path.includes('node_modules/'));
}
