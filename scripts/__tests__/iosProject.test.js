import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { name as moduleName, version } from '../../app.json';
import { MAPS_APPS } from '../../src/directions/mapsApps';

const TARGET_NAMES = ['Bitepin', 'ShareExtension'];
const readText = filePath => readFileSync(`ios/${filePath}`, 'utf8');
const readPlist = filePath => plist.parse(readText(filePath));
const readStringKeys = filePath => readText(filePath).match(/^"[^"]+"(?= = ".+";$)/gm);

const project = XcodeProject.open('ios/Bitepin.xcodeproj/project.pbxproj');
const infoPlist = readPlist('Bitepin/Info.plist');

function listPhaseFiles(targetName, phaseType) {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === targetName);
  const phase = target.props.buildPhases.find(({ isa }) => isa === phaseType);
  return phase.props.files.map(({ props }) => props.fileRef);
}

describe.each(TARGET_NAMES)('the %s target', targetName => {
  it('compiles exactly the Swift files of its directory', () => {
    const expectedPaths = readdirSync(`ios/${targetName}`)
      .filter(fileName => fileName.endsWith('.swift'))
      .map(fileName => path.resolve('ios', targetName, fileName));

    const paths = listPhaseFiles(targetName, 'PBXSourcesBuildPhase').map(file =>
      path.resolve(file.getRealPath()),
    );

    expect(new Set(paths)).toEqual(new Set(expectedPaths));
  });

  it('copies only resources that exist', () => {
    const paths = listPhaseFiles(targetName, 'PBXResourcesBuildPhase').flatMap(file =>
      (file.props.children ?? [file]).map(({ props }) =>
        path.join('ios', file.getParent().props.path ?? '', props.path),
      ),
    );

    expect(paths.filter(existsSync)).toEqual(paths);
  });
});

it('embeds the Share Extension in the app', () => {
  expect(
    listPhaseFiles('Bitepin', 'PBXCopyFilesBuildPhase').map(({ props }) => props.path),
  ).toEqual(['ShareExtension.appex']);
});

it('offers the Share Extension for text, a link and up to 10 images', () => {
  const { NSExtensionAttributes } = readPlist('ShareExtension/Info.plist').NSExtension;

  expect(NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
    NSExtensionActivationSupportsText: true,
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    NSExtensionActivationSupportsImageWithMaxCount: 10,
  });
});

it.each(['ios/ShareExtension/ShareQueue.swift', 'src/native/shares/shareQueue.ts'])(
  'uses the entitled App Group in %s',
  filePath => {
    const [appGroupId] = readPlist('Bitepin/Bitepin.entitlements')[
      'com.apple.security.application-groups'
    ];

    expect(readFileSync(filePath, 'utf8')).toContain(appGroupId);
  },
);

it('declares exactly the schemes that the maps apps query', () => {
  const expectedSchemes = MAPS_APPS.flatMap(app => app.querySchemes.ios ?? []);

  expect(new Set(infoPlist.LSApplicationQueriesSchemes)).toEqual(new Set(expectedSchemes));
});

it('registers the bitepin scheme', () => {
  expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['bitepin'] }]);
});

it('allows no cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

it.each([
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('declares %s with the text of the English strings file', key => {
  expect(readText('Bitepin/en.lproj/InfoPlist.strings')).toContain(
    `"${key}" = "${infoPlist[key]}";`,
  );
});

it('declares no tracking in the privacy manifest', () => {
  expect(readPlist('Bitepin/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

it('starts the module that the entry points register', () => {
  expect(readText('Bitepin/SceneDelegate.swift')).toContain(`withModuleName: "${moduleName}"`);
});

it('has the version of app.json', () => {
  expect(readText('Base.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`);
});

it.each([
  ['Bitepin', 'InfoPlist.strings'],
  ['ShareExtension', 'Localizable.strings'],
])('translates every string of %s to Spanish', (targetName, fileName) => {
  const [englishKeys, spanishKeys] = ['en', 'es'].map(language => [
    ...readStringKeys(`${targetName}/${language}.lproj/${fileName}`),
  ]);

  expect(spanishKeys).toEqual(englishKeys);
});

describe('the release build phase', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'bitepin-env-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  it.each([
    [0, 'https://api.bitepin.test'],
    [1, 'http://api.bitepin.test'],
    [1, ''],
  ])('exits with status %d for API_URL=%s', (expectedStatus, apiUrl) => {
    const env = {
      ...process.env,
      CONFIGURATION: 'Release',
      SRCROOT: 'ios',
      ENVFILE: `${directory}/.env`,
    };
    writeFileSync(env.ENVFILE, `API_URL=${apiUrl}\n`);

    expect(spawnSync('ios/configure-network.sh', { env }).status).toBe(expectedStatus);
  });
});
