import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {test} from 'node:test';
import {inProject, reactNative, readProjectFile} from '../support/project.js';

test('every installed package with native code is linked on both platforms', async () => {
  // The lock file also lists what a dependency brings, which is never linked.
  const {packages} = JSON.parse(readProjectFile('package-lock.json'));
  const native = Object.keys(packages)
    .filter(folder => folder.startsWith('node_modules/'))
    .filter(folder =>
      ['build.gradle', 'build.gradle.kts'].some(file =>
        existsSync(inProject(folder, 'android', file)),
      ),
    )
    .map(folder => folder.replace('node_modules/', ''));

  const {dependencies} = JSON.parse((await reactNative(['config'])).stdout);
  const linked = Object.values(dependencies)
    .filter(
      ({platforms}) =>
        platforms.android?.sourceDir && platforms.ios?.podspecPath,
    )
    .map(({name}) => name);

  assert.ok(native.includes('@notifee/react-native'));
  assert.deepEqual(linked.sort(), native.sort());
});
