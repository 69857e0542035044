// Renders every icon of the app from mark.svg: `npm run icons`.
import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const BRAND = '#2563EB';
const ROOT = path.join(import.meta.dirname, '../..');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Dallal/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const source = await readFile(new URL('mark.svg', import.meta.url), 'utf8');

// Drawings are laid out on a square of 100.
const mark = size => {
  const inset = (100 - size) / 2;
  const frame = `x="${inset}" y="${inset}" width="${size}" height="${size}"`;
  return source.replace('<svg', `<svg ${frame}`);
};
const tile = radius =>
  `<rect width="100" height="100" rx="${radius}" fill="${BRAND}"/>`;

const draw = (drawing, pixels) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">${drawing}</svg>`,
    ),
  );

const icons = [
  ['assets/images/logo.png', draw(tile(23) + mark(66), 384)],
  // The App Store refuses an icon that has an alpha channel.
  [
    `${IOS}/AppIcon.appiconset/AppIcon.png`,
    draw(tile(0) + mark(66), 1024).removeAlpha(),
  ],
  ...[2, 3].map(scale => [
    `${IOS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    draw(mark(100), 120 * scale),
  ]),
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
    [
      `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      draw(tile(23) + mark(66), 48 * scale),
    ],
    // A launcher's mask may hide all but the middle 66 of these 108 points.
    [
      `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`,
      draw(mark(44), 108 * scale),
    ],
    [
      `${ANDROID}/drawable-${density}/launch_mark.png`,
      draw(mark(42), 288 * scale),
    ],
    [
      `${ANDROID}/drawable-${density}/ic_notification.png`,
      draw(mark(96), 24 * scale),
    ],
  ]),
];

for (const [name, image] of icons) {
  const file = path.join(ROOT, name);
  await mkdir(path.dirname(file), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(file);
}
console.log(`Rendered ${icons.length} icons.`);
