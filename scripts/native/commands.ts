import { spawnSync } from 'node:child_process';

/** Returns the command's stdout. On failure the error has stdout too, where codegen logs errors. */
export function runCommand(executable: string, args: string[]): string {
  const { error, status, signal, stdout, stderr } = spawnSync(executable, args, {
    encoding: 'utf8',
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const commandLine = [executable, ...args].join(' ');
    throw new Error(`"${commandLine}" exited with ${status ?? signal}:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
