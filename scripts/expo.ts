import { spawnSync } from 'node:child_process';

/** Expo's commands need no network here, and report nothing. */
export const EXPO_ENV = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a package's command with this Node, and ends the script if it fails. */
export function runTool(entry: string, args: string[], env: NodeJS.ProcessEnv = process.env, cwd?: string) {
  const { status } = spawnSync(process.execPath, [require.resolve(entry), ...args], { stdio: 'inherit', env, cwd });
  if (status !== 0) process.exit(status ?? 1);
}

export const expo = (args: string[], cwd?: string) => runTool('expo/bin/cli', args, EXPO_ENV, cwd);
