import { execFileSync } from 'node:child_process';

interface Linked {
  name: string;
  /** The library's Android project, when Android was asked for. */
  sourceDir?: string;
}

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface NativeModules {
  dependencies: Record<string, { name: string; platforms: { android?: { sourceDir: string } } }>;
}

function autolinking<Answer>(command: string, platform: string): Answer {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}

/** The libraries that a native build links, from the same commands that Gradle and CocoaPods run. */
export function linkedLibraries(platform: 'android' | 'ios'): Linked[] {
  const { modules } = autolinking<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = autolinking<NativeModules>('react-native-config', platform);
  return [
    ...modules.flatMap(({ packageName: name, projects }): Linked[] =>
      projects ? projects.map(({ sourceDir }) => ({ name, sourceDir })) : [{ name }],
    ),
    ...Object.values(dependencies).map(({ name, platforms }) => ({ name, sourceDir: platforms.android?.sourceDir })),
  ];
}
