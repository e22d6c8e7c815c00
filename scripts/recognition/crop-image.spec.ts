import sharp from 'sharp';

import { cropImageWithSharp } from './crop-image';

it('cuts the region and scales each axis to the output size', async () => {
  const svg =
    '<svg width="200" height="100"><rect x="100" width="100" height="100" fill="#fff"/></svg>';
  const frame = (await sharp(Buffer.from(svg)).jpeg().toBuffer()).toString('base64');

  const crop = await cropImageWithSharp(
    frame,
    { x: 120, y: 20, width: 50, height: 50 },
    { width: 160, height: 64 },
  );

  const image = sharp(Buffer.from(crop, 'base64'));
  expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 160, height: 64 });
  expect((await image.stats()).channels[0]?.min).toBeGreaterThan(240);
});
