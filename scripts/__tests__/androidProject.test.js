import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { readFileSync, readdirSync } from 'node:fs';
import { name as moduleName } from '../../app.json';
import { MAPS_APPS } from '../../src/directions/mapsApps';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_REFERENCE_PATTERN = /[">]@(color|drawable|mipmap|string|style|xml)\/(?!abc_)(\w+)/g;
const readText = filePath => readFileSync(`${MAIN_DIRECTORY}/${filePath}`, 'utf8');
const xmlPaths = readdirSync(MAIN_DIRECTORY, { recursive: true }).filter(filePath =>
  filePath.endsWith('.xml'),
);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'data',
});
const { manifest } = parser.parse(readText('AndroidManifest.xml'));

function getIntentFilterData(actionName) {
  const intentFilters = manifest.application.activity['intent-filter'];
  return intentFilters.find(({ action }) => action.name === `android.intent.action.${actionName}`)
    .data;
}

function isResourceDefined(type, name) {
  return xmlPaths.some(
    filePath =>
      (filePath.startsWith(`res/${type}`) && filePath.endsWith(`/${name}.xml`)) ||
      readText(filePath).includes(`<${type} name="${name}"`),
  );
}

it.each(xmlPaths)('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

it('defines every resource that it references', () => {
  const references = xmlPaths.flatMap(filePath => [
    ...readText(filePath).matchAll(RESOURCE_REFERENCE_PATTERN),
  ]);

  expect(references.filter(([, type, name]) => !isResourceDefined(type, name))).toEqual([]);
});

it('declares exactly the schemes that the maps apps query', () => {
  const expectedSchemes = MAPS_APPS.flatMap(app => app.querySchemes.android ?? []);

  const schemes = manifest.queries.intent.map(({ data }) => data[0].scheme);

  expect(new Set(schemes)).toEqual(new Set(expectedSchemes));
});

it('receives shared text and one shared image', () => {
  expect(getIntentFilterData('SEND')).toEqual([
    { mimeType: 'text/plain' },
    { mimeType: 'image/*' },
  ]);
});

it('receives several shared images', () => {
  expect(getIntentFilterData('SEND_MULTIPLE')).toEqual([{ mimeType: 'image/*' }]);
});

it('registers the bitepin scheme', () => {
  expect(getIntentFilterData('VIEW')).toEqual([{ scheme: 'bitepin' }]);
});

it('requests only the network and location permissions', () => {
  const permissions = manifest['uses-permission'].filter(({ node }) => node !== 'remove');

  expect(permissions.map(({ name }) => name)).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
});

it('starts the module that the entry points register', () => {
  expect(readText('java/app/bitepin/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${moduleName}"`,
  );
});
