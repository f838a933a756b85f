// Does the parts of a release build that need no Android SDK or Xcode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';
import { parseConfig } from '../src/platform/parseConfig';
import readEnvFile from './readEnvFile';

const OUT = 'build/phone';
const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const CLI = 'node_modules/react-native/cli.js';
const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC = join(
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string] ??
    'linux64-bin',
  'hermesc',
);
const DEVELOPMENT_ONLY = /\/src\/(simulator\/|phoneEntry\/startForDevelopment)/;

interface Autolinking {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

interface Library {
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe' });
const node = (...args: string[]) => run(process.execPath, ...args);
const readJson = <Shape>(file: string) =>
  JSON.parse(readFileSync(file, 'utf8')) as Shape;

/** Answers the files that went into it. */
function bundle(platform: Platform) {
  const script = `${OUT}/${platform}.js`;
  const sourceMap = `${script}.map`;
  node(
    CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
  );
  return readJson<{ sources: string[] }>(sourceMap).sources.map(file =>
    file.replaceAll('\\', '/'),
  );
}

/** Answers its size in megabytes. */
function compile(platform: Platform) {
  const bytecode = `${OUT}/${platform}.hbc`;
  run(
    HERMESC,
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    `${OUT}/${platform}.js`,
  );
  return (statSync(bytecode).size / 1e6).toFixed(1);
}

/** The packages among these files that have native code of their own. */
function nativeLibraries(sources: string[]) {
  const names = sources.flatMap(
    file => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? [],
  );
  return [...new Set(names)].filter(name =>
    existsSync(`node_modules/${name}/android/build.gradle`),
  );
}

function checkCodegen(platform: Platform, libraries: string[]) {
  const folder = `${OUT}/codegen-${platform}`;
  node(
    CODEGEN,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
  );
  const generated = readdirSync(folder, { recursive: true }).join();
  for (const name of libraries) {
    const { codegenConfig: spec } = readJson<Library>(
      `node_modules/${name}/package.json`,
    );
    assert(
      !spec || spec.includesGeneratedCode || generated.includes(spec.name),
      `Codegen made nothing for ${name} on ${platform}`,
    );
  }
}

const { faults } = parseConfig(readEnvFile());
assert(faults.length === 0, `.env: ${faults.join('; ')}`);

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });
const autolinking = JSON.parse(node(CLI, 'config')) as Autolinking;

for (const platform of PLATFORMS) {
  assert(autolinking.project[platform], `No ${platform} project was found`);
  const sources = bundle(platform);
  assert.deepEqual(
    sources.filter(file => DEVELOPMENT_ONLY.test(file)),
    [],
    'The simulated collar is in a release bundle',
  );
  const libraries = nativeLibraries(sources);
  for (const name of libraries) {
    assert(
      autolinking.dependencies[name]?.platforms[platform],
      `${name} is bundled for ${platform} but not linked`,
    );
  }
  checkCodegen(platform, libraries);
  console.log(
    `${platform}: ${compile(platform)} MB of bytecode, ${
      libraries.length
    } native libraries linked`,
  );
}
