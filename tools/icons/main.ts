import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import sharp from 'sharp';

import { artwork, LOGO_SIZE } from './artwork';

const IOS_ASSET_DIRECTORY = 'apps/mobile/ios/Hearthfile/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'apps/mobile/android/app/src/writeIcons/res';

const IOS_ICON_SIZE_PX = 1024;
const IOS_SCALES = [2, 3];
const ANDROID_SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** A launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_VIEW_BOX_SIZE = (LOGO_SIZE * 108) / 72;

interface Icon {
  path: string;
  svgContent: string;
  sizePx: number;
  /** Centered on the logo. Above LOGO_SIZE it adds a margin, and below it crops. */
  viewBoxSize?: number;
  isOpaque?: boolean;
}

function listIosIcons(): Icon[] {
  const iconDirectory = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`;
  return [
    {
      path: `${iconDirectory}/light.png`,
      svgContent: artwork.background + artwork.mark,
      sizePx: IOS_ICON_SIZE_PX,
      // The App Store rejects a primary icon that has an alpha channel.
      isOpaque: true,
    },
    { path: `${iconDirectory}/dark.png`, svgContent: artwork.darkMark, sizePx: IOS_ICON_SIZE_PX },
    {
      path: `${iconDirectory}/tinted.png`,
      svgContent: artwork.grayscaleIcon,
      sizePx: IOS_ICON_SIZE_PX,
      isOpaque: true,
    },
    ...IOS_SCALES.map((scale) => ({
      path: `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`,
      svgContent: artwork.logo,
      sizePx: LOGO_SIZE * scale,
    })),
  ];
}

function listAndroidIcons(density: string, scale: number): Icon[] {
  const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;
  return [
    {
      path: `${mipmapDirectory}/ic_launcher_background.png`,
      svgContent: artwork.background,
      sizePx: 108 * scale,
    },
    {
      path: `${mipmapDirectory}/ic_launcher_foreground.png`,
      svgContent: artwork.mark,
      sizePx: 108 * scale,
      viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE,
    },
    {
      path: `${mipmapDirectory}/ic_launcher_monochrome.png`,
      svgContent: artwork.silhouette,
      sizePx: 108 * scale,
      viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE,
    },
    {
      path: `${drawableDirectory}/ic_notification.png`,
      svgContent: artwork.silhouette,
      sizePx: 24 * scale,
      viewBoxSize: 68,
    },
    {
      path: `${drawableDirectory}/launch_logo.png`,
      svgContent: artwork.logo,
      sizePx: 288 * scale,
      viewBoxSize: 288,
    },
  ];
}

async function writeIcon(icon: Icon): Promise<void> {
  const { path, svgContent, sizePx, viewBoxSize = LOGO_SIZE, isOpaque = false } = icon;
  const origin = (LOGO_SIZE - viewBoxSize) / 2;
  const viewBox = [origin, origin, viewBoxSize, viewBoxSize].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${svgContent}</svg>`;

  const image = sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
  if (isOpaque) image.removeAlpha();
  await mkdir(dirname(path), { recursive: true });
  await image.toFile(path);
}

async function writeIcons(): Promise<void> {
  const androidIcons = Object.entries(ANDROID_SCALE_BY_DENSITY).flatMap(([density, scale]) =>
    listAndroidIcons(density, scale),
  );
  const icons = [...listIosIcons(), ...androidIcons];
  await Promise.all(icons.map(writeIcon));
  console.log(`Wrote ${icons.length} images.`);
}

void writeIcons();
