import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { parseAndroidXml } from './support/parseAndroidXml';
import { readProjectFile, resolveProjectPath } from './support/projectFiles';

interface UsesPermission {
  name: string;
  node?: 'remove';
}

function readPermissions(manifestPath: string): UsesPermission[] {
  const { manifest } = parseAndroidXml(manifestPath);
  return [manifest['uses-permission'] ?? []].flat();
}

it('leaves only network and biometric permissions after merging the Android manifests', () => {
  const libraryManifestPaths = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)));
  const permissions = [
    'android/app/src/main/AndroidManifest.xml',
    ...libraryManifestPaths,
  ].flatMap(readPermissions);

  const removedNames = permissions
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);
  const mergedNames = permissions
    .map(({ name }) => name)
    .filter(name => !removedNames.includes(name));

  expect(new Set(mergedNames)).toEqual(
    new Set([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ]),
  );
});

describe('the patched image resizer', () => {
  const directory = 'node_modules/@bam.tech/react-native-image-resizer';

  it.each(['RCT-Folly', 'React-Codegen', 'AssetsLibrary'])(
    'does not depend on %s',
    dependency => {
      expect(
        readProjectFile(`${directory}/react-native-image-resizer.podspec`),
      ).not.toContain(dependency);
    },
  );

  it('does not call AssetsLibrary', () => {
    expect(readProjectFile(`${directory}/ios/ImageResizer.mm`)).not.toMatch(
      /AssetsLibrary|ALAsset/,
    );
  });
});
