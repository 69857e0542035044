import assert from 'node:assert/strict';
import {readdir, rename} from 'node:fs/promises';
import {after, test} from 'node:test';
import {thumbnailOf} from '@dallal/rules/photos';
import sharp from 'sharp';
import {photoForm} from '../../dev/client.js';
import {startServer} from '../support/server.js';
import {draftShow, plainPicture} from '../support/shows.js';

const server = await startServer({environment: {LOG_LEVEL: 'silent'}});
const seller = await server.person('Seller');
after(server.stop);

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
