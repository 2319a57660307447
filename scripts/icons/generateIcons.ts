import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';

import { drawRoundScenery, drawScenery, drawSilhouette } from './iconArtwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/icons');

/** An Android launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_VISIBLE_SHARE = 72 / 108;
/** Inside the 66 dp circle that no launcher mask cuts, with the margin of the system's icons. */
const MONOCHROME_SHARE = 48 / 108;
/** A 24 dp notification icon has 1 dp of padding. */
const NOTIFICATION_SHARE = 22 / 24;
/** At `imageWidth` 200 the disc stays inside the 192 dp circle to which Android 12 crops it. */
const SPLASH_SHARE = 0.8;

const ICONS = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', artwork: drawScenery(1), sizePx: 1024, hasAlpha: false },
  {
    name: 'adaptive-icon',
    artwork: drawScenery(ADAPTIVE_VISIBLE_SHARE),
    sizePx: 1024,
    hasAlpha: false,
  },
  {
    name: 'monochrome-icon',
    artwork: drawSilhouette(MONOCHROME_SHARE),
    sizePx: 1024,
    hasAlpha: true,
  },
  {
    name: 'notification-icon',
    artwork: drawSilhouette(NOTIFICATION_SHARE),
    sizePx: 96,
    hasAlpha: true,
  },
  { name: 'splash-icon', artwork: drawRoundScenery(SPLASH_SHARE), sizePx: 1024, hasAlpha: true },
];

async function generateIcons(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const { name, artwork, sizePx, hasAlpha } of ICONS) {
    const image = sharp(Buffer.from(renderToStaticMarkup(artwork))).resize(sizePx);
    const { size } = await (hasAlpha ? image : image.removeAlpha())
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
    console.log(`${name}.png: ${sizePx} px, ${size} bytes`);
  }
}

void generateIcons();
