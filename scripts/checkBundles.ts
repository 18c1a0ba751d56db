/** Exports the Android and iOS release bundles, and fails if either holds a module from dev/ or test/. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
/** Compiling proves that Hermes parses the bundle. Its Linux compiler is built for x86-64 only. */
const HAS_HERMES_COMPILER =
  process.platform !== 'linux' || process.arch === 'x64';

function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))
          .sources,
    );
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.org',
    },
  },
);

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  const forbiddenModules = modules.filter((source) =>
    /^\/(dev|test)\/|^\/src\/.*\.test\.|\/maplibre-gl\//.test(source),
  );
  if (forbiddenModules.length > 0)
    throw new Error(
      `The ${platform} bundle holds ${forbiddenModules.join(', ')}`,
    );
  console.log(
    `${platform}: ${modules.length} modules, none from dev/ or test/`,
  );
}
