// Regenerates the images and sounds in apps/rider-app/assets: `npx tsx scripts/render-assets.ts`.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = path.resolve(__dirname, '../apps/rider-app/assets');
const CANVAS_SIZE_PX = 1024;
const NOTIFICATION_ICON_SIZE_PX = 96;
/** Keeps the mark inside Android's safe zone, a circle of 66 dp on a 108 dp canvas. */
const ADAPTIVE_MARK_SCALE = 0.68;

const SAMPLE_RATE_HZ = 22_050;
const TONE_FREQUENCIES_HZ = [880, 1320];
const NOTE_DURATION_S = 0.11;
const NOTE_FADE_S = 0.012;
const TONE_AMPLITUDE = 0.7;
const SILENCE_DURATION_S = 0.5;

function resolveAsset(fileName: string): string {
  return path.join(ASSET_DIRECTORY, fileName);
}

/** Returns a PNG of the mark at `scale`, centred on a transparent canvas. */
function renderMark(scale: number): Promise<Buffer> {
  const margin = Math.round((CANVAS_SIZE_PX * (1 - scale)) / 2);
  return sharp(resolveAsset('source/mark.svg'))
    .resize(CANVAS_SIZE_PX - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#00000000' })
    .png()
    .toBuffer();
}

/** Returns a white PNG with the alpha channel of `image`. Android applies its own tint. */
function renderSilhouette(image: Buffer): Promise<Buffer> {
  const size = { width: CANVAS_SIZE_PX, height: CANVAS_SIZE_PX };
  return sharp({ create: { ...size, channels: 4, background: '#FFFFFF' } })
    .composite([{ input: image, blend: 'dest-in' }])
    .png()
    .toBuffer();
}

async function writeImages(): Promise<void> {
  const background = resolveAsset('source/background.svg');
  const mark = await renderMark(1);
  const adaptiveMark = await renderMark(ADAPTIVE_MARK_SCALE);
  const images = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': sharp(background)
      .composite([{ input: mark }])
      .removeAlpha(),
    'adaptive-icon-background.png': sharp(background).removeAlpha(),
    'adaptive-icon-foreground.png': sharp(adaptiveMark),
    'adaptive-icon-monochrome.png': sharp(await renderSilhouette(adaptiveMark)),
    'splash-icon.png': sharp(mark),
    'notification-icon.png': sharp(await renderSilhouette(mark))
      .trim()
      .resize(NOTIFICATION_ICON_SIZE_PX, NOTIFICATION_ICON_SIZE_PX, {
        fit: 'contain',
        background: '#FFFFFF00',
      }),
  };
  for (const [fileName, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(resolveAsset(fileName));
  }
}

/** Returns samples from -1 to 1. The fades prevent clicks. */
function synthesizeNote(frequencyHz: number): number[] {
  return Array.from({ length: Math.round(NOTE_DURATION_S * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeS / NOTE_FADE_S, (NOTE_DURATION_S - timeS) / NOTE_FADE_S);
    return TONE_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * timeS);
  });
}

/** Encodes `samples` as a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const bytesPerSample = 2;
  const data = Buffer.alloc(samples.length * bytesPerSample);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * 0x7fff), index * bytesPerSample);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * bytesPerSample, 28);
  header.writeUInt16LE(bytesPerSample, 32);
  header.writeUInt16LE(8 * bytesPerSample, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

async function writeSounds(): Promise<void> {
  const tone = TONE_FREQUENCIES_HZ.flatMap(synthesizeNote);
  const silence = new Array<number>(SILENCE_DURATION_S * SAMPLE_RATE_HZ).fill(0);
  await writeFile(resolveAsset('recording-start.wav'), encodeWav(tone));
  await writeFile(resolveAsset('silence.wav'), encodeWav(silence));
}

Promise.all([writeImages(), writeSounds()]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
