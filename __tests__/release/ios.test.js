import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {XcodeProject} from '@bacons/xcode';
import {parse} from '@bacons/xcode/json';
import {LOCALES} from '@dallal/rules/catalogue';
import {LINK_PREFIX} from '@dallal/rules/links';
import plist from 'plist';
import sharp from 'sharp';
import {inProject, readProjectFile} from '../support/project.js';

const APP = 'ios/Dallal';

const info = plist.parse(readProjectFile(APP, 'Info.plist'));
const {rootObject: project} = XcodeProject.open(
  inProject('ios/Dallal.xcodeproj/project.pbxproj'),
);
const [target] = project.props.targets;
const {buildConfigurations} = target.props.buildConfigurationList.props;
const bundled = target
  .getResourcesBuildPhase()
  .props.files.flatMap(
    ({props: {fileRef}}) =>
      fileRef.props.children?.map(({props}) => inProject('ios', props.path)) ??
      fileRef.getRealPath(),
  )
  .map(file => path.relative(inProject(), file));

// A .strings file is the body of a dictionary in the project file's own format.
const stringsIn = locale =>
  parse(`{${readProjectFile(APP, `${locale}.lproj/InfoPlist.strings`)}}`);

test('iOS knows the app by its own id, and by its name in both languages', () => {
  for (const {props} of buildConfigurations) {
    assert.equal(props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER, 'app.dallal');
  }
  assert.equal(stringsIn('en').CFBundleDisplayName, 'Dallal');
  assert.equal(stringsIn('ar').CFBundleDisplayName, 'دلّال');
  assert.deepEqual(info.CFBundleLocalizations, LOCALES);
  assert.ok(project.props.knownRegions.includes('ar'));
});

test('Xcode bundles the fonts, translations, icons, launch screen and privacy manifest', () => {
  const fonts = readdirSync(inProject('assets/fonts')).filter(file =>
    file.endsWith('.ttf'),
  );
  assert.deepEqual(info.UIAppFonts, [...fonts, 'Ionicons.ttf']);
  assert.deepEqual(
    new Set(bundled),
    new Set([
      ...fonts.map(font => `assets/fonts/${font}`),
      ...LOCALES.map(locale => `${APP}/${locale}.lproj/InfoPlist.strings`),
      `${APP}/Images.xcassets`,
      `${APP}/${info.UILaunchStoryboardName}.storyboard`,
      `${APP}/PrivacyInfo.xcprivacy`,
    ]),
  );
  assert.deepEqual(
    bundled.filter(file => !existsSync(inProject(file))),
    [],
  );
});

test('each iOS permission is compiled in, and says why in both languages', () => {
  const [, list] = readProjectFile('ios/Podfile').match(
    /^setup_permissions\(%w\[(.+)\]\)/m,
  );
  assert.equal(list, 'Camera Microphone Notifications PhotoLibrary');

  const purposes = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(
    purposes,
    ['Camera', 'Microphone', 'PhotoLibrary'].map(
      name => `NS${name}UsageDescription`,
    ),
  );
  for (const key of purposes) {
    assert.equal(stringsIn('en')[key], info[key]);
    assert.match(stringsIn('ar')[key], /^\p{Script=Arabic}/u);
  }
});

test("iOS opens the app's links, and refuses plain HTTP to the internet", () => {
  assert.equal(
    `${info.CFBundleURLTypes[0].CFBundleURLSchemes}://`,
    LINK_PREFIX,
  );
  assert.match(
    readProjectFile(APP, 'SceneDelegate.swift'),
    /RCTLinkingManager/,
  );
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('iOS starts the app in a scene, without which iOS 27 stops it at launch', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const compiled = target
    .getSourcesBuildPhase()
    .props.files.map(({props}) => props.fileRef.getRealPath());
  assert.equal(
    scene.UISceneDelegateClassName,
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  assert.deepEqual(compiled, [
    inProject(APP, 'AppDelegate.swift'),
    inProject(APP, 'SceneDelegate.swift'),
  ]);
  assert.match(
    readProjectFile(APP, 'SceneDelegate.swift'),
    /UIWindow\(windowScene:.*startReactNative/s,
  );
});

test('the privacy manifest declares the contact details, and no tracking', () => {
  const privacy = plist.parse(readProjectFile(APP, 'PrivacyInfo.xcprivacy'));
  const collected = privacy.NSPrivacyCollectedDataTypes;
  for (const type of ['Name', 'EmailAddress', 'PhoneNumber']) {
    assert.ok(
      collected.some(entry => entry.NSPrivacyCollectedDataType.endsWith(type)),
      type,
    );
  }
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.ok(
    collected.every(entry => !entry.NSPrivacyCollectedDataTypeTracking),
  );
});

test('the App Store icon is 1,024 pixels square and opaque', async () => {
  const folder = `${APP}/Images.xcassets/AppIcon.appiconset`;
  const [{filename}] = JSON.parse(
    readProjectFile(folder, 'Contents.json'),
  ).images;
  const {width, height, hasAlpha} = await sharp(
    inProject(folder, filename),
  ).metadata();
  assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
});

test('only an iOS debug build loads the dev entry', () => {
  const entries = buildConfigurations.map(({props}) => [
    props.name,
    props.buildSettings.ENTRY_FILE,
  ]);
  assert.deepEqual(Object.fromEntries(entries), {
    Debug: 'dev/phone/index.js',
    Release: undefined,
  });
  assert.match(
    readProjectFile(APP, 'AppDelegate.swift'),
    /#if DEBUG\n.*"dev\/phone\/index".*\n#else/,
  );
});
