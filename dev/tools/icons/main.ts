import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from '../../chromium';
import { artwork } from './artwork';

type Image = [path: string, svg: string, pixels: number];

const ROOT = resolve(__dirname, '../../..');
const IOS = 'app/ios/Monthcast/Images.xcassets';
const ANDROID = 'app/android/app/src/main/res';
const FAVICON = resolve(ROOT, 'dev/web/public/favicon.svg');

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_ICON_DP = 96;

const launcherIcons = ([density, scale]: [string, number]): Image[] => {
  const stem = `${ANDROID}/mipmap-${density}/ic_launcher`;
  return [
    [`${stem}.png`, artwork.rounded, 48 * scale],
    [`${stem}_background.png`, artwork.adaptiveBackground, 108 * scale],
    [`${stem}_foreground.png`, artwork.adaptiveForeground, 108 * scale],
  ];
};

const launchIcon = (path: string, scale: number): Image => [
  path,
  artwork.rounded,
  LAUNCH_ICON_DP * scale,
];

const IMAGES: Image[] = [
  [`${IOS}/AppIcon.appiconset/light.png`, artwork.square, 1024],
  [`${IOS}/AppIcon.appiconset/dark.png`, artwork.dark, 1024],
  [`${IOS}/AppIcon.appiconset/tinted.png`, artwork.tinted, 1024],
  launchIcon(`${IOS}/LaunchIcon.imageset/launch@2x.png`, 2),
  launchIcon(`${IOS}/LaunchIcon.imageset/launch@3x.png`, 3),
  launchIcon(`${ANDROID}/drawable-xxxhdpi/launch_icon.png`, DENSITIES.xxxhdpi),
  ...Object.entries(DENSITIES).flatMap(launcherIcons),
];

const main = async (): Promise<void> => {
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage();
    for (const [path, svg, pixels] of IMAGES) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(`<body style="margin:0;display:grid">${svg}`);
      // An opaque picture is saved without an alpha channel, which the App
      // Store refuses in an icon.
      await page.screenshot({
        path: resolve(ROOT, path),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
  await mkdir(dirname(FAVICON), { recursive: true });
  await writeFile(FAVICON, artwork.rounded);
  console.log(`Drew ${IMAGES.length} images and the favicon.`);
};

main();
