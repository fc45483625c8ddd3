import { runCommand } from './commands';

// hermes-compiler is a dependency of react-native, and has no binary for Linux on Arm.
const COMPILER_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const COMPILER_PATHS: Record<string, string> = {
  'darwin-arm64': `${COMPILER_DIRECTORY}/osx-bin/hermesc`,
  'darwin-x64': `${COMPILER_DIRECTORY}/osx-bin/hermesc`,
  'linux-x64': `${COMPILER_DIRECTORY}/linux64-bin/hermesc`,
  'win32-x64': `${COMPILER_DIRECTORY}/win64-bin/hermesc.exe`,
};

/** Returns the bytecode file's path, or null if hermesc has no binary for this host. */
export function compileBytecode(bundlePath: string): string | null {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = COMPILER_PATHS[host];
  if (!compilerPath) {
    console.warn(`Skipped compiling ${bundlePath}: hermesc has no binary for ${host}.`);
    return null;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}
