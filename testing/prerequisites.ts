import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { findProgram, type ProgramName } from '../scripts/programs.mjs';

/** The program's path, or null so that its suite is skipped. Under CI a missing program is a failure. */
export function program(name: ProgramName): string | null {
  const path = findProgram(name);
  if (!path && process.env.CI === 'true')
    throw new Error(`${name} is not installed, and CI leaves out no suite.`);
  return path;
}

/** A public reference file kept beside the checkout, or null so that its suite is skipped. */
export function referenceFile(relativePath: string): string | null {
  const path = fileURLToPath(new URL(`../../shared/data/${relativePath}`, import.meta.url));
  return existsSync(path) ? path : null;
}
