import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {deserialize, serialize} from 'node:v8';
import {bundlePreview} from '../../dev/preview/bundle.js';

/** Bundles the preview once, for all the test files that this process starts. */
export const shareBundle = async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'dallal-preview-'));
  process.once('exit', () => rmSync(folder, {recursive: true}));
  const files = [...(await bundlePreview())].map(([name, {contents}]) => [
    name,
    {contents},
  ]);
  process.env.PREVIEW_BUNDLE = path.join(folder, 'files');
  writeFileSync(process.env.PREVIEW_BUNDLE, serialize(new Map(files)));
};

/** The preview's files by name. A test file that is run alone bundles them itself. */
export const loadBundle = async () =>
  process.env.PREVIEW_BUNDLE
    ? deserialize(readFileSync(process.env.PREVIEW_BUNDLE))
    : bundlePreview();
