import { readFileSync, writeFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { renderPngs } from './renderPng';

const ICON_PATH = 'scripts/assets/icon.svg';
const ANDROID_RESOURCES_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSETS_DIRECTORY = 'ios/Bitepin/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The SVG's 1024 units become the visible 72 dp of the adaptive icon's 108 dp. */
function createForegroundDrawable(svg: string): string {
  const { path } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
    svg,
  ).svg;
  return `<!-- Generated from ${ICON_PATH} by \`npm run generate:assets\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group android:translateX="256" android:translateY="256">
        <path android:fillColor="${path.fill}" android:fillType="evenOdd" android:pathData="${path.d}" />
    </group>
</vector>
`;
}

export async function renderIcons(): Promise<void> {
  const svg = readFileSync(ICON_PATH, 'utf8');
  const roundedIcon = `<div style="display: grid; width: 100%; border-radius: 22.5%; overflow: hidden">${svg}</div>`;

  await renderPngs([
    {
      path: `${IOS_ASSETS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
      html: svg,
      sizePoints: 1024,
      scale: 1,
      isOpaque: true,
    },
    ...[2, 3].map(scale => ({
      path: `${IOS_ASSETS_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      html: roundedIcon,
      sizePoints: 112,
      scale,
    })),
    // Android 7 has no adaptive icons.
    ...Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
      path: `${ANDROID_RESOURCES_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      html: roundedIcon,
      sizePoints: 48,
      scale,
    })),
  ]);
  writeFileSync(
    `${ANDROID_RESOURCES_DIRECTORY}/drawable/ic_launcher_foreground.xml`,
    createForegroundDrawable(svg),
  );
}
