// Runs the steps of the native builds that need no platform SDK. Run from the repository root.
import { rmSync } from 'node:fs';
import { checkAutolinking } from './autolinking';
import { checkReleaseBundle } from './bundle';
import { checkCodegen } from './codegen';
import { OUTPUT_DIRECTORY, PLATFORMS } from './project';
import { checkIosVersion } from './version';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkIosVersion();
checkAutolinking();
checkCodegen();
for (const platform of PLATFORMS) {
  checkReleaseBundle(platform);
}
