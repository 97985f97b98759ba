const DEVELOPMENT_PATH_PATTERN = /(^|\/)(bench|dev|e2e|test)\/|\.test\./;
const DEVELOPMENT_IDENTIFIER_PATTERN =
  /\bFake[A-Z]\w+|\bTestClock\b|\bseedCommunity\b|\betalPreview\b/;

export interface SourceFile {
  /** Relative to the package root, with forward slashes. */
  path: string;
  content: string;
}

/** Fakes, seed data and test logins live in development directories, which no artifact may include. */
export function assertNoDevelopmentCode(artifactName: string, sourceFiles: SourceFile[]): void {
  if (sourceFiles.length === 0) throw new Error(`${artifactName} has no source files to check`);

  const developmentPaths = sourceFiles
    .filter(
      ({ path, content }) =>
        DEVELOPMENT_PATH_PATTERN.test(path) || DEVELOPMENT_IDENTIFIER_PATTERN.test(content),
    )
    .map(({ path }) => path);
  if (developmentPaths.length > 0) {
    throw new Error(`${artifactName} includes development code: ${developmentPaths.join(', ')}`);
  }
}
