import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { runReactNativeCli } from './commands';
import { compileBytecode } from './hermes';
import { OUTPUT_DIRECTORY, type Platform } from './project';

const FORBIDDEN_DIRECTORIES = ['dev/', 'test/', 'node_modules/react-native-web/'];

function buildBundle(platform: Platform): { bundlePath: string; sourceMapPath: string } {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, { recursive: true });
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also pass unminified JavaScript to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return { bundlePath, sourceMapPath };
}

/** Returns POSIX paths relative to the repository root. */
function readModulePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources.map(source => relative(process.cwd(), source).replaceAll(sep, '/'));
}

function isForbiddenModule(modulePath: string): boolean {
  return FORBIDDEN_DIRECTORIES.some(directory => modulePath.startsWith(directory));
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

export function checkReleaseBundle(platform: Platform): void {
  const { bundlePath, sourceMapPath } = buildBundle(platform);
  const modulePaths = readModulePaths(sourceMapPath);
  const forbiddenPaths = modulePaths.filter(isForbiddenModule);
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} release bundle has development-only modules:\n${forbiddenPaths.join('\n')}`,
    );
  }
  console.log(`Bundle (${platform}): ${formatFileSize(bundlePath)}, ${modulePaths.length} modules`);

  const bytecodePath = compileBytecode(bundlePath);
  if (bytecodePath) {
    console.log(`Bytecode (${platform}): ${formatFileSize(bytecodePath)} (target: under 5 MB)`);
  }
}
