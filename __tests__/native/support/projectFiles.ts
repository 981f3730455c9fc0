import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '../../..', ...segments);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Searches `directory` recursively. The paths are relative to it. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolveProjectPath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(filePath => pattern.test(filePath))
    .sort();
}
