// SVG in, JPEG out. It runs apart because the server turns off sharp's SVG loader for its whole process.
import sharp from 'sharp';

process.stdin.pipe(sharp().jpeg({quality: 92})).pipe(process.stdout);
