// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const CLI_PATH = 'node_modules/react-native/cli.js';
const CODEGEN_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
/** Without the worklets Babel plugin a bundle still builds, with 3 worklets. */
const MIN_WORKLET_COUNT = 300;
const WORKLET_PATTERN = /\.__workletHash\s*=[^=]/g;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|scripts|server|test)\/|^src\/.*__tests__|^node_modules\/(react-native-web|leaflet)\//;
/** See react-native.config.js. */
const UNLINKED_LIBRARIES = { ios: ['react-native-share-menu'], android: [] };

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bitepin-native-'));
const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter(name =>
  existsSync(`node_modules/${name}/android/src`),
);

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function runNode(...args) {
  const { status, stdout, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  if (status !== 0)
    throw new Error(`${args.join(' ')} exited with status ${status}:\n${stderr || stdout}`);
  return stdout;
}

function listLinkedLibraries(platform) {
  return nativeLibraries.filter(name => !UNLINKED_LIBRARIES[platform].includes(name));
}

function checkAutolinking(platform) {
  const { project, dependencies } = JSON.parse(runNode(CLI_PATH, 'config', '--platform', platform));
  assert(project[platform], `The CLI finds no ${platform} project`);
  const linkedNames = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
  assert.deepEqual(new Set(linkedNames), new Set(listLinkedLibraries(platform)));
  console.log(`${platform}: ${linkedNames.length} libraries are autolinked`);
}

function checkCodegen(platform) {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runNode(
    CODEGEN_PATH,
    '--path',
    process.cwd(),
    '--targetPlatform',
    platform,
    '--outputPath',
    codegenDirectory,
  );
  const generatedPaths = readdirSync(codegenDirectory, { recursive: true });
  const specNames = listLinkedLibraries(platform)
    .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  const missingNames = specNames.filter(
    name => !generatedPaths.some(filePath => filePath.includes(name)),
  );
  assert.deepEqual(missingNames, [], `Codegen wrote no ${platform} code for ${missingNames}`);
  console.log(`${platform}: codegen wrote ${specNames.length} specs`);
}

function buildReleaseBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runNode(
    CLI_PATH,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${bundlePath}-assets`,
  );
  return bundlePath;
}

function checkBundleSources(platform, bundlePath) {
  const sources = readJson(`${bundlePath}.map`).sources.map(source => path.relative('.', source));
  assert(sources.includes('src/App.tsx'), `The ${platform} source map lacks src/App.tsx`);
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle holds ${developmentSources}`);
  console.log(`${platform}: none of ${sources.length} bundled modules is development code`);
}

function checkWorklets(platform, bundlePath) {
  const workletCount = readFileSync(bundlePath, 'utf8').match(WORKLET_PATTERN)?.length ?? 0;
  assert(workletCount >= MIN_WORKLET_COUNT, `workletCount=${workletCount}; check babel.config.js`);
  console.log(`${platform}: the bundle holds ${workletCount} worklets`);
}

function checkHermesCompile(platform, bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: Hermes wrote ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`,
  );
}

try {
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform);
    const bundlePath = buildReleaseBundle(platform);
    checkBundleSources(platform, bundlePath);
    checkWorklets(platform, bundlePath);
    checkHermesCompile(platform, bundlePath);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
