// Writes the icons and the launch logo into both native projects.
// Usage: npx tsx dev/icons/drawIcons.ts

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  ADAPTIVE_FOREGROUND,
  NOTIFICATION_ICON,
  ROUNDED_ICON,
  SQUARE_ICON,
} from './artwork';

const MOBILE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../packages/mobile'
);
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Hereabouts/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_ICONS = [
  { type: 'mipmap', name: 'ic_launcher', svg: ROUNDED_ICON, sizeDp: 48 },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    svg: ADAPTIVE_FOREGROUND,
    sizeDp: 108,
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    svg: ADAPTIVE_FOREGROUND,
    sizeDp: 240,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    svg: NOTIFICATION_ICON,
    sizeDp: 24,
  },
];

const IOS_SCALES = [2, 3];
const IOS_ICONS = [
  ...[20, 29, 40, 60].flatMap(sizePt =>
    IOS_SCALES.map(scale => ({ idiom: 'iphone', sizePt, scale }))
  ),
  { idiom: 'ios-marketing', sizePt: 1024, scale: 1 },
];
const IOS_LAUNCH_LOGO_SIZE_PT = 96;

function renderPng(svg: string, sizePx: number) {
  return sharp(Buffer.from(svg)).resize(sizePx).png({ compressionLevel: 9 });
}

async function writeAsset(relativePath: string, content: Buffer | string) {
  const filePath = path.join(MOBILE_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function writeAssetIndex(directory: string, images: object[]) {
  const index = { images, info: { author: 'xcode', version: 1 } };
  await writeAsset(
    `${directory}/Contents.json`,
    `${JSON.stringify(index, null, 2)}\n`
  );
}

async function drawAndroidIcons() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const { type, name, svg, sizeDp } of ANDROID_ICONS) {
      await writeAsset(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        await renderPng(svg, sizeDp * scale).toBuffer()
      );
    }
  }
}

async function drawIosIcons() {
  const directory = `${IOS_ASSETS}/AppIcon.appiconset`;
  const images = [];
  for (const { idiom, sizePt, scale } of IOS_ICONS) {
    const filename = `icon-${sizePt}@${scale}x.png`;
    // The App Store rejects an icon with an alpha channel.
    const png = renderPng(SQUARE_ICON, sizePt * scale).removeAlpha();
    await writeAsset(`${directory}/${filename}`, await png.toBuffer());
    images.push({
      filename,
      idiom,
      scale: `${scale}x`,
      size: `${sizePt}x${sizePt}`,
    });
  }
  await writeAssetIndex(directory, images);
}

async function drawIosLaunchLogo() {
  const directory = `${IOS_ASSETS}/LaunchLogo.imageset`;
  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `logo@${scale}x.png`;
    const png = renderPng(ROUNDED_ICON, IOS_LAUNCH_LOGO_SIZE_PT * scale);
    await writeAsset(`${directory}/${filename}`, await png.toBuffer());
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeAssetIndex(directory, images);
}

await drawAndroidIcons();
await drawIosIcons();
await drawIosLaunchLogo();
