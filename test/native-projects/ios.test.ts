import { existsSync } from 'node:fs';
import { basename, dirname, posix, resolve } from 'node:path';

import { bodyFontFamilies, typography } from '@hearthfile/design-tokens';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

import { APP_DIRECTORY, findCaptures, listProjectFiles, readProjectFile } from './projectFiles';

const PROJECT_PATH = 'ios/Hearthfile.xcodeproj/project.pbxproj';

const project = xcode.project(resolve(APP_DIRECTORY, PROJECT_PATH)).parseSync();
const { objects } = project.hash.project;
const infoPlist = plist.parse(readProjectFile('ios/Hearthfile/Info.plist'));

const fontFamilies = new Set([
  ...Object.values(typography).map(({ fontFamily }) => fontFamily),
  ...Object.values(bodyFontFamilies),
]);

function hasIosPath(path) {
  return existsSync(resolve(APP_DIRECTORY, 'ios', path));
}

/** Omits build products and the files that `pod install` generates. */
function listReferencedPaths(objectId, parentPath = '') {
  const {
    children,
    path = '',
    sourceTree,
  } = objects.PBXGroup[objectId] ?? objects.PBXFileReference[objectId];
  if (path === 'Pods' || sourceTree === 'BUILT_PRODUCTS_DIR') return [];

  const fullPath = posix.join(parentPath, path.replaceAll('"', ''));
  return children
    ? children.flatMap(({ value }) => listReferencedPaths(value, fullPath))
    : [fullPath];
}

function listBuildPhaseFileNames(phaseType) {
  const [phase] = Object.values(objects[phaseType]);
  return phase.files.map(({ value }) => {
    const { path } = objects.PBXFileReference[objects.PBXBuildFile[value].fileRef];
    return basename(path.replaceAll('"', ''));
  });
}

it.each(listProjectFiles('ios', /\.(entitlements|plist|storyboard|xcprivacy|xcscheme)$/))(
  'parses %s',
  (path) => {
    expect(XMLValidator.validate(readProjectFile(path))).toBe(true);
  },
);

it.each(listReferencedPaths(project.getFirstProject().firstProject.mainGroup))(
  'resolves the file reference %s',
  (path) => {
    expect(hasIosPath(path)).toBe(true);
  },
);

it.each([...new Set(findCaptures(PROJECT_PATH, /(?:INFOPLIST_FILE|ENTITLEMENTS) = (.+);/g))])(
  'resolves the build setting path %s',
  (path) => {
    expect(hasIosPath(path)).toBe(true);
  },
);

it.each(findCaptures('ios/Podfile', /'(\.\.?\/[^']+)'/g))(
  'resolves the Podfile path %s',
  (path) => {
    expect(hasIosPath(path)).toBe(true);
  },
);

it.each(listProjectFiles('ios', /^Contents\.json$/))('resolves the images of %s', (path) => {
  const { images = [] } = JSON.parse(readProjectFile(path));
  const missingImages = images.filter(
    ({ filename }) => !existsSync(resolve(APP_DIRECTORY, dirname(path), filename)),
  );

  expect(missingImages).toEqual([]);
});

it.each(listProjectFiles('ios/Hearthfile', /\.swift$/))(
  'lists %s in the Sources build phase',
  (path) => {
    expect(listBuildPhaseFileNames('PBXSourcesBuildPhase')).toContain(basename(path));
  },
);

it('bundles the privacy manifest', () => {
  expect(listBuildPhaseFileNames('PBXResourcesBuildPhase')).toContain('PrivacyInfo.xcprivacy');
});

describe.each([...fontFamilies])('the font %s', (fontFamily) => {
  it('is bundled', () => {
    expect(listBuildPhaseFileNames('PBXResourcesBuildPhase')).toContain(`${fontFamily}.ttf`);
  });

  it('is registered', () => {
    expect(infoPlist.UIAppFonts).toContain(`${fontFamily}.ttf`);
  });
});

// A mismatch compiles, and fails only when JavaScript calls the method.
it.each(listProjectFiles('ios', /Module\.m$/))('declares the Swift selectors in %s', (path) => {
  const toSelector = (signature) => signature.match(/\w+:/g).join('');
  const declaredSelectors = findCaptures(path, /RCT_EXTERN_METHOD\((.+?)\)\n\n/gs).map(toSelector);
  const swiftSelectors = findCaptures(path.replace(/m$/, 'swift'), /@objc func ([^)]+)\)/g)
    .map((signature) => signature.replace(/\(\s*_ \w+/, ''))
    .map(toSelector);

  expect(declaredSelectors).not.toEqual([]);
  expect(declaredSelectors).toEqual(swiftSelectors);
});
