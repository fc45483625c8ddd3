import { readdirSync } from 'node:fs';
import packageJson from '../../package.json';
import { runReactNativeCli } from './commands';
import { type Platform, PLATFORMS } from './project';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(
    entry => entry === 'android' || entry === 'ios' || entry.endsWith('.podspec'),
  );
}

/** The CLI omits a library that it cannot link, which otherwise fails only at run time. */
export function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  const nativeLibraries = Object.keys(packageJson.dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    const unlinkedLibraries = nativeLibraries.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedLibraries.length > 0) {
      throw new Error(`Not autolinked for ${platform}: ${unlinkedLibraries.join(', ')}`);
    }
  }
  console.log(`Autolinking: ${nativeLibraries.length} native libraries on both platforms`);
}
