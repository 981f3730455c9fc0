import { XMLValidator } from 'fast-xml-parser';
import { name as appName } from '../../app.json';
import { parseAndroidXml } from './support/parseAndroidXml';
import { findFiles, readProjectFile } from './support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

function readMainFile(relativePath: string): string {
  return readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`);
}

function parseMainFile(relativePath: string) {
  return parseAndroidXml(`${MAIN_DIRECTORY}/${relativePath}`);
}

const xmlPaths = findFiles(MAIN_DIRECTORY, /\.xml$/);
const { manifest } = parseMainFile('AndroidManifest.xml');

function findReferences(pattern: RegExp): string[] {
  return [...new Set(xmlPaths.map(readMainFile).join('\n').match(pattern))];
}

it.each(xmlPaths)('%s is well-formed XML', xmlPath => {
  expect(XMLValidator.validate(readMainFile(xmlPath))).toBe(true);
});

describe('AndroidManifest.xml', () => {
  it.each([
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'QUERY_ALL_PACKAGES',
    'READ_CONTACTS',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_PHONE_NUMBERS',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s from the merged manifest', permission => {
    expect(manifest['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
      node: 'remove',
    });
  });

  it('disables backup', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it('takes usesCleartextTraffic from the build type', () => {
    expect(manifest.application.usesCleartextTraffic).toBe(
      '${usesCleartextTraffic}',
    );
  });

  it.each(['https', 'mailto', 'tel'])(
    'declares a query for %s links',
    scheme => {
      expect(manifest.queries.intent).toContainEqual({
        action: { name: 'android.intent.action.VIEW' },
        data: { scheme },
      });
    },
  );
});

describe('resources', () => {
  it.each(['cloud-backup', 'device-transfer'])(
    'exclude all app data from %s',
    section => {
      const rules = parseMainFile('res/xml/data_extraction_rules.xml');
      const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

      expect(rules['data-extraction-rules'][section]).toEqual({
        exclude: domains.map(domain => ({ domain, path: '.' })),
      });
    },
  );

  it.each([
    ['values', 'Kipdee'],
    ['values-lo', 'ກີບດີ'],
  ])('in %s name the app %s', (directory, expectedName) => {
    const { resources } = parseMainFile(`res/${directory}/strings.xml`);

    expect(resources.string).toEqual({
      name: 'app_name',
      '#text': expectedName,
    });
  });

  it('give the adaptive icon all three layers', () => {
    const icon = parseMainFile('res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(Object.keys(icon['adaptive-icon'])).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  // AppCompat defines the drawables that start with `abc_`.
  it.each(findReferences(/(?<=@)(drawable|xml)\/(?!abc_)\w+/g))(
    'define @%s',
    reference => {
      expect(xmlPaths).toContain(`res/${reference}.xml`);
    },
  );

  it.each(findReferences(/(?<=@color\/)\w+/g))('define @color/%s', name => {
    const { resources } = parseMainFile('res/values/colors.xml');

    expect(resources.color).toContainEqual(expect.objectContaining({ name }));
  });
});

describe('MainActivity.kt', () => {
  const source = readMainFile('java/la/kipdee/app/MainActivity.kt');

  it('starts the component that index.js registers', () => {
    expect(source).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  it('sets the fragment factory before super.onCreate', () => {
    expect(source).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });
});

describe('build.gradle', () => {
  const source = readProjectFile('android/app/build.gradle');

  it('takes versionName from package.json', () => {
    expect(source).toContain('versionName packageJson.version');
  });

  it('signs release builds with the release key', () => {
    expect(source).toMatch(
      /release \{\s+signingConfig signingConfigs\.release/,
    );
  });

  it("excludes Google's install referrer library", () => {
    expect(source).toContain('exclude group: "com.android.installreferrer"');
  });
});
