import { runCommand } from './commands';
import { OUTPUT_DIRECTORY } from './project';

/** Fails if this React Native version cannot generate code from a library's native specs. */
export function checkCodegen(): void {
  const outputDirectory = `${OUTPUT_DIRECTORY}/codegen`;
  // `react-native codegen` has no --forceOutputPath, so it would also write into node_modules.
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
  console.log(`Codegen: both platforms generated in ${outputDirectory}`);
}
