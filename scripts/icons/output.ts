import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

export function writeOutputFile(filePath: string, contents: string | Buffer): void {
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
  console.log(`Wrote ${filePath}`);
}

export function writeJsonFile(filePath: string, value: object): void {
  writeOutputFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
}
