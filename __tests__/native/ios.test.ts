import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import * as plist from 'plist';
import * as xcode from 'xcode';
import { name as appName } from '../../app.json';
import {
  findFiles,
  readProjectFile,
  resolveProjectPath,
} from './support/projectFiles';

const APP_DIRECTORY = 'ios/Kipdee';
const FONT_DIRECTORY = 'src/assets/fonts';
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readAppFile(relativePath: string): string {
  return readProjectFile(`${APP_DIRECTORY}/${relativePath}`);
}

const fontFileNames = findFiles(FONT_DIRECTORY, /\.ttf$/);

it.each(findFiles(APP_DIRECTORY, /\.(plist|storyboard|xcprivacy)$/))(
  '%s is well-formed XML',
  xmlPath => {
    expect(XMLValidator.validate(readAppFile(xmlPath))).toBe(true);
  },
);

describe('Info.plist', () => {
  const info = plist.parse(readAppFile('Info.plist'));

  it.each(USAGE_DESCRIPTION_KEYS)('has an English %s', key => {
    expect(info[key]).toMatch(/^Kipdee .+\.$/);
  });

  it.each(['CFBundleDisplayName', ...USAGE_DESCRIPTION_KEYS])(
    'has a Lao %s',
    key => {
      expect(readAppFile('lo.lproj/InfoPlist.strings')).toMatch(
        new RegExp(`^"${key}" = "ກີບດີ[^"]*";$`, 'm'),
      );
    },
  );

  it('lists the icon font and every text font', () => {
    expect(info.UIAppFonts).toEqual([
      'MaterialDesignIcons.ttf',
      ...fontFileNames,
    ]);
  });

  it('names the scene delegate', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });

  it('allows cleartext on the local network only', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('declares queries for mailto and tel links', () => {
    expect(info.LSApplicationQueriesSchemes).toEqual(['mailto', 'tel']);
  });
});

describe('PrivacyInfo.xcprivacy', () => {
  const privacyManifest = plist.parse(readAppFile('PrivacyInfo.xcprivacy'));

  it('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  it.each([
    'EmailAddress',
    'Name',
    'OtherDataTypes',
    'OtherFinancialInfo',
    'OtherUserContent',
    'PhoneNumber',
    'PhotosorVideos',
    'PhysicalAddress',
    'UserID',
  ])('declares that %s is collected for app functionality only', dataType => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypePurposes: [
        'NSPrivacyCollectedDataTypePurposeAppFunctionality',
      ],
      NSPrivacyCollectedDataTypeTracking: false,
    });
  });
});

describe('Kipdee.xcodeproj', () => {
  const projectPath = 'ios/Kipdee.xcodeproj/project.pbxproj';
  const project = xcode.project(resolveProjectPath(projectPath)).parseSync();

  it('defines every object that it references', () => {
    const source = readProjectFile(projectPath);

    const referencedIds = new Set(source.match(/\b[0-9A-F]{24}\b/g));
    const definedIds = new Set(source.match(/(?<=^\t\t)[0-9A-F]{24}\b/gm));

    expect(referencedIds).toEqual(definedIds);
  });

  it('references only app files that exist', () => {
    const missingPaths = Object.values(project.pbxFileReferenceSection())
      .flatMap(reference => reference.path ?? [])
      .filter(filePath => filePath.startsWith('Kipdee/'))
      .filter(filePath => !existsSync(resolveProjectPath('ios', filePath)));

    expect(missingPaths).toEqual([]);
  });

  it.each(findFiles(APP_DIRECTORY, /\.swift$/))('compiles %s', fileName => {
    const { files } = project.pbxSourcesBuildPhaseObj();

    expect(files.map(file => file.comment)).toContain(`${fileName} in Sources`);
  });

  it.each([...fontFileNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    fileName => {
      const { files } = project.pbxResourcesBuildPhaseObj();

      expect(files.map(file => file.comment)).toContain(
        `${fileName} in Resources`,
      );
    },
  );

  it('references the fonts in src/assets', () => {
    const fontGroup = project.pbxGroupByName('Fonts');

    expect(path.join('ios', fontGroup.path)).toBe(FONT_DIRECTORY);
  });

  it('has Lao as a known region', () => {
    expect(project.getFirstProject().firstProject.knownRegions).toContain('lo');
  });

  it('has a build phase that sets the version', () => {
    const { buildPhases } = project.getFirstTarget().firstTarget;

    expect(buildPhases.map(phase => phase.comment)).toContain(
      'Set version from package.json',
    );
  });

  it('takes the signing team from the environment', () => {
    expect(project.getBuildProperty('DEVELOPMENT_TEAM', 'Release')).toBe(
      '"$(APPLE_TEAM_ID)"',
    );
  });

  it('has a well-formed scheme', () => {
    const scheme = readProjectFile(
      'ios/Kipdee.xcodeproj/xcshareddata/xcschemes/Kipdee.xcscheme',
    );

    expect(XMLValidator.validate(scheme)).toBe(true);
  });
});

describe('Images.xcassets', () => {
  it.each(['AppIcon.appiconset', 'Logo.imageset'])(
    '%s lists exactly the images in its directory',
    imageSet => {
      const directory = `${APP_DIRECTORY}/Images.xcassets/${imageSet}`;
      const { images }: { images: { filename?: string }[] } = JSON.parse(
        readProjectFile(`${directory}/Contents.json`),
      );

      expect(images.flatMap(image => image.filename ?? [])).toEqual(
        findFiles(directory, /\.png$/),
      );
    },
  );

  it('has a 1024 px app icon without an alpha channel', () => {
    const rgbColorType = 2;
    const png = readFileSync(
      resolveProjectPath(
        APP_DIRECTORY,
        'Images.xcassets/AppIcon.appiconset/AppIcon.png',
      ),
    );

    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png.readUInt8(25),
    };

    expect(header).toEqual({
      width: 1024,
      height: 1024,
      colorType: rgbColorType,
    });
  });
});

describe('SceneDelegate.swift', () => {
  it('starts the component that index.js registers', () => {
    expect(readAppFile('SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });
});

describe('Podfile', () => {
  it('compiles only the camera permission handler', () => {
    expect(readProjectFile('ios/Podfile')).toContain(
      "setup_permissions(['Camera'])",
    );
  });
});
