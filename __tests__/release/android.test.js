import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {LINK_PREFIX} from '@dallal/rules/links';
import {XMLParser} from 'fast-xml-parser';
import {inProject, readProjectFile} from '../support/project.js';

const MAIN = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const readXml = (...parts) =>
  parser.parse(readProjectFile(MAIN, ...parts), true);

const {manifest} = readXml('AndroidManifest.xml');
const {application} = manifest;
const gradle = readProjectFile('android/app/build.gradle');

test('Android knows the app by its own id, and by its name in both languages', () => {
  const nameIn = folder =>
    readXml('res', folder, 'strings.xml').resources.string['#text'];
  assert.match(gradle, /applicationId "app\.dallal"/);
  assert.deepEqual(['values', 'values-ar'].map(nameIn), ['Dallal', 'دلّال']);
  assert.equal(application.supportsRtl, 'true');
});

test('Android asks only for what the app uses, and requires no hardware', () => {
  const asked = manifest['uses-permission']
    .filter(({node}) => node !== 'remove')
    .map(({name}) => name.replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
  ]);
  assert.ok(
    manifest['uses-feature'].every(({required}) => required === 'false'),
  );
});

test("Android opens the app's links in the running app", () => {
  const {data, category} = application.activity['intent-filter'].find(
    filter => filter.data,
  );
  assert.equal(`${data.scheme}://`, LINK_PREFIX);
  assert.ok(category.some(({name}) => name.endsWith('BROWSABLE')));
  assert.equal(application.activity.launchMode, 'singleTask');
  assert.match(
    readProjectFile(MAIN, 'java/app/dallal/MainActivity.kt'),
    /onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)/,
  );
});

test('Android copies no private data to a backup or another phone', () => {
  assert.equal(application.allowBackup, 'false');
  const rules = readXml(
    'res',
    `${application.dataExtractionRules.slice(1)}.xml`,
  )['data-extraction-rules'];
  for (const route of ['cloud-backup', 'device-transfer']) {
    assert.deepEqual(
      rules[route].exclude.map(({domain}) => domain),
      ['root', 'file', 'database', 'sharedpref', 'external'],
    );
  }
});

test('every Android resource that is named exists', () => {
  const files = readdirSync(inProject(MAIN, 'res'), {recursive: true}).filter(
    file => path.extname(file),
  );
  const defined = files.flatMap(file => {
    const {dir, name} = path.parse(file);
    const [kind] = dir.split('-');
    return kind === 'values'
      ? Object.entries(readXml('res', file).resources).flatMap(
          ([tag, values]) =>
            [values].flat().map(value => `@${tag}/${value.name}`),
        )
      : `@${kind}/${name}`;
  });

  const [, smallIcon] = readProjectFile(
    'service/native/notifications.js',
  ).match(/smallIcon: '(\w+)'/);
  const named = ['../AndroidManifest.xml', ...files]
    .filter(file => file.endsWith('.xml'))
    .flatMap(
      file => readProjectFile(MAIN, 'res', file).match(/@\w+\/\w+/g) ?? [],
    )
    .concat(`@drawable/${smallIcon}`);

  assert.ok(named.includes('@mipmap/ic_launcher_foreground'));
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    [],
  );
});

test('an Android release carries the fonts, and is never signed with the debug key', () => {
  assert.match(gradle, /from "\.\.\/\.\.\/assets\/fonts"/);
  assert.deepEqual(gradle.match(/signingConfig \S+/g), [
    'signingConfig signingConfigs.release',
  ]);
  assert.doesNotMatch(gradle, /Password ['"]/);
});

test('an Android debug build loads the dev entry', () => {
  assert.match(
    readProjectFile(MAIN, 'java/app/dallal/MainApplication.kt'),
    /jsMainModulePath = "dev\/phone\/index"/,
  );
});

test("Gradle takes notifee's core from the installed package", () => {
  const [, repository] = readProjectFile('android/build.gradle').match(
    /uri\("\$rootDir\/(.+)"\)/,
  );
  assert.match(
    readProjectFile(
      'android',
      repository,
      'app/notifee/core/maven-metadata.xml',
    ),
    /<version>/,
  );
});
