import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { EXPO_ENV, runTool } from '../expo';

/** Not the default, which shows that a publisher's own id reaches both projects. */
export const TRIAL_ID = 'org.example.trial';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets'];

/** Generates ios/ and android/ in a temporary folder, since prebuild replaces them and may rewrite package.json. */
export function generateProjects(): string {
  const root = mkdtempSync(join(tmpdir(), 'card-show-phones-'));
  process.once('exit', () => rmSync(root, { recursive: true, force: true }));
  for (const input of PREBUILD_INPUTS) cpSync(input, join(root, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
  runTool('expo/bin/cli', ['prebuild', '--no-install'], { ...EXPO_ENV, CI: '1', APP_ID: TRIAL_ID }, root);
  return root;
}

export const readText = (...path: string[]) => readFileSync(join(...path), 'utf8');
