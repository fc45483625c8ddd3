import { readFileSync } from 'node:fs';
import packageJson from '../../package.json';

const XCODE_PROJECT_PATH = 'ios/Periwinkle.xcodeproj/project.pbxproj';

/** Gradle reads the version from package.json, but Xcode has a copy in each build configuration. */
export function checkIosVersion(): void {
  const xcodeProject = readFileSync(XCODE_PROJECT_PATH, 'utf8');
  const matches = [...xcodeProject.matchAll(/MARKETING_VERSION = "?([^";]+)"?;/g)];
  if (matches.length === 0) {
    throw new Error(`${XCODE_PROJECT_PATH} does not set MARKETING_VERSION.`);
  }
  for (const [, iosVersion] of matches) {
    if (iosVersion !== packageJson.version) {
      throw new Error(
        `MARKETING_VERSION is ${iosVersion} in ${XCODE_PROJECT_PATH}; ` +
          `expected ${packageJson.version}, the version in package.json.`,
      );
    }
  }
  console.log(`Version: ${packageJson.version}`);
}
