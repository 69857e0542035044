import assert from 'node:assert/strict';
import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, describe, test} from 'node:test';
import {inProject, reactNative, run} from '../support/project.js';

const SERVER_URL = 'https://auctions.dallal.example';
const HERMES = inProject(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const NO_HERMES =
  process.platform === 'linux' &&
  process.arch !== 'x64' &&
  'Hermes ships its Linux compiler for x64 only';

const folder = await mkdtemp(path.join(tmpdir(), 'dallal-bundles-'));
after(() => rm(folder, {recursive: true}));

// The same arguments as Gradle and Xcode pass for a release, but on one core: other tests have the rest.
const bundle = async (entry, platform, settings = {SERVER_URL}) => {
  const file = path.join(await mkdtemp(path.join(folder, platform)), 'app.js');
  await reactNative(
    [
      'bundle',
      '--dev=false',
      '--minify=false',
      '--max-workers=1',
      `--platform=${platform}`,
      `--entry-file=${entry}`,
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ],
    settings,
  );
  const {sources} = JSON.parse(await readFile(`${file}.map`, 'utf8'));
  return {
    file,
    sources: sources.map(source => path.relative(inProject(), source)),
  };
};

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    let release;
    before(async () => {
      release = await bundle('index.js', platform);
    });

    test('holds the app, and nothing of the server, the preview or the tests', () => {
      const foreign =
        /^(dev|server|bench|__tests__|node_modules\/(react-native-web|react-dom))\//;
      assert.ok(release.sources.includes('App.js'));
      assert.ok(release.sources.includes('rules/money.js'));
      assert.deepEqual(
        release.sources.filter(source => foreign.test(source)),
        [],
      );
    });

    test('talks to the server that the setting names', async () => {
      assert.ok((await readFile(release.file, 'utf8')).includes(SERVER_URL));
    });

    test('compiles with Hermes', {skip: NO_HERMES}, async () => {
      const bytecode = `${release.file}.hbc`;
      await run(HERMES, [
        '-w',
        '-O0',
        '-emit-binary',
        '-out',
        bytecode,
        release.file,
      ]);
      assert.ok((await stat(bytecode)).size > 0);
    });
  });
}

test('the entry of debug builds bundles, with the fake video in place of the real one', async () => {
  const {sources} = await bundle('dev/phone/index.js', 'android');
  assert.ok(sources.includes('dev/standins/video.js'));
  assert.ok(!sources.includes('service/native/video.js'));
});

for (const address of ['', 'http://auctions.dallal.example']) {
  test(`a release for the address "${address}" is refused, naming the setting`, () =>
    assert.rejects(
      bundle('index.js', 'android', {SERVER_URL: address}),
      /needs SERVER_URL to be an https address/,
    ));
}
