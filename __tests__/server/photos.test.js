import assert from 'node:assert/strict';
import {once} from 'node:events';
import {mkdtemp, readdir, rename, rm} from 'node:fs/promises';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {LIMITS} from '@dallal/rules/limits';
import {thumbnailOf} from '@dallal/rules/photos';
import sharp from 'sharp';
import {photoForm} from '../../dev/client.js';
import {draftShow, plainPicture} from '../../dev/shows.js';
import {until} from '../../dev/waiting.js';
import {createTurns} from '../../server/photos/turns.js';
import {startServer} from '../support/server.js';

const server = await startServer({environment: {LOG_LEVEL: 'silent'}});
const seller = await server.person('Seller');
const scratch = await mkdtemp(path.join(tmpdir(), 'dallal-scratch-'));
process.env.TMPDIR = scratch;
after(() => Promise.all([server.stop(), rm(scratch, {recursive: true})]));

const send = (bytes, label) =>
  seller.request('POST', '/photos', photoForm(bytes, label));
const fetchPhoto = async url =>
  sharp(await (await fetch(server.url + url)).arrayBuffer());
const isServed = async url =>
  (await server.visitor.request('GET', url)).status === 200;

test('a photo is served upright and without its metadata, with a thumbnail', async () => {
  const sideways = plainPicture({width: 4000, height: 3000})
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '29/1 22/1 0/1'}});
  const url = await seller.upload(await sideways.jpeg().toBuffer());
  const {width, height, exif, orientation} = await (
    await fetchPhoto(url)
  ).metadata();
  assert.deepEqual(
    [width, height, exif, orientation],
    [1200, 1600, undefined, undefined],
  );
  assert.equal(
    (await (await fetchPhoto(thumbnailOf(url))).metadata()).height,
    480,
  );
});

test('the bytes decide the format, and transparency turns white', async () => {
  assert.equal(
    (await send(await plainPicture().jpeg().toBuffer(), {type: 'image/jpg'}))
      .status,
    200,
  );
  assert.equal(
    (
      await send(await plainPicture().webp().toBuffer(), {
        type: 'text/plain',
        name: 'a.txt',
      })
    ).status,
    200,
  );
  assert.equal(
    (await send(await plainPicture().toColourspace('cmyk').jpeg().toBuffer()))
      .status,
    200,
  );
  assert.equal(
    (await send(await plainPicture().toColourspace('grey16').png().toBuffer()))
      .status,
    200,
  );
  const clear = await seller.upload(
    await plainPicture({channels: 4, background: 'transparent'})
      .png()
      .toBuffer(),
  );
  assert.equal((await (await fetchPhoto(clear)).raw().toBuffer())[0], 255);
});

test('HEIC, SVG and empty files are refused, naming the formats that work', async () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  for (const bytes of [
    heic,
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    '',
  ]) {
    assert.deepEqual((await send(bytes, {name: 'a.jpg'})).body, {
      code: 'photo_format',
      error: 'Use a JPEG, PNG or WebP photo',
    });
  }
});

test('a photo that was cut short is refused', async () => {
  const whole = await plainPicture({width: 2000, height: 2000})
    .jpeg()
    .toBuffer();
  assert.equal(
    (await send(whole.subarray(0, whole.length / 2))).body.code,
    'photo_damaged',
  );
});

test('a photo past 25 MB or 110 megapixels is refused', async () => {
  assert.equal(
    (await send(Buffer.alloc(25 * 1024 * 1024 + 1))).body.code,
    'photo_too_large',
  );
  const small = await plainPicture().jpeg().toBuffer();
  const sizeAt = small.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  small.writeUInt16BE(11_000, sizeAt);
  small.writeUInt16BE(10_001, sizeAt + 2);
  assert.equal((await send(small)).body.code, 'photo_too_large');
});

test('an upload with no photo in it is refused', async () => {
  for (const body of [{photo: 'text'}, new FormData(), undefined]) {
    assert.equal(
      (await seller.request('POST', '/photos', body)).body.code,
      'photo_missing',
    );
  }
});

/** An upload of no stated length, whose file has begun and not ended. */
const beginUpload = bytes => {
  const upload = request(`${server.url}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${seller.token}`,
      'content-type': 'multipart/form-data; boundary=B',
    },
  });
  upload.write(
    '--B\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n',
  );
  upload.write(bytes);
  return upload.on('error', () => {});
};

test('an upload of no stated length is refused as soon as it passes 25 MB', async () => {
  const upload = beginUpload(Buffer.alloc(26 * 1024 * 1024));
  const [{statusCode}] = await once(upload, 'response');
  upload.destroy();
  assert.equal(statusCode, 413);
});

test('an upload that breaks off leaves no file behind', async () => {
  const upload = beginUpload(Buffer.alloc(100_000));
  await until(
    async () => (await readdir(scratch, {recursive: true})).length === 2,
  );
  upload.destroy();
  await until(async () => (await readdir(scratch)).length === 0);
});

test("one user's many uploads are bounded, and another's waits for only one of them", async () => {
  const takeTurns = createTurns();
  const decoded = [];
  const upload = userId =>
    takeTurns(userId, inTurn => inTurn(() => decoded.push(userId)));
  const outcomes = await Promise.allSettled(
    [...Array(LIMITS.uploadsAtOnce + 1).fill('dealer'), 'other'].map(upload),
  );
  assert.deepEqual(
    outcomes.flatMap(({reason}) => reason?.body.code ?? []),
    ['rate_limited'],
  );
  assert.equal(decoded.indexOf('other'), 1);
});

test('when the disk cannot be written nothing half-written stays, and a retry works', async () => {
  const {mediaDir} = server.settings;
  const bytes = await plainPicture().jpeg().toBuffer();
  const stored = () =>
    Promise.all([
      server.db.row('SELECT count(*) FROM photos'),
      readdir(mediaDir),
    ]);
  const before = await stored();
  await rename(mediaDir, `${mediaDir}-away`);
  assert.equal((await send(bytes)).body.code, 'unavailable');
  await rename(`${mediaDir}-away`, mediaDir);
  assert.deepEqual(await stored(), before);
  assert.equal((await send(bytes)).status, 200);
});

test('an upload that nothing uses is swept after a day', async () => {
  const unused = await seller.upload(await plainPicture().jpeg().toBuffer());
  const [used] = (await draftShow(seller)).items[0].photoUrls;
  await server.runJob('sweep_photos');
  assert.ok(await isServed(unused));
  server.clock.advance(86_400_000);
  await server.runJob('sweep_photos');
  assert.deepEqual(
    await Promise.all([unused, thumbnailOf(unused), used].map(isServed)),
    [false, false, true],
  );
});
