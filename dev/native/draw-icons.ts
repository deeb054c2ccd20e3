import { FINCH_OUTLINE } from '@showfinch/mobile/src/components/finch-outline';
import { colors } from '@showfinch/mobile/src/theme/colors';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../paths';
import { runCommand } from '../run-command';
import { ANDROID_MAIN, IOS } from './app';

const IOS_IMAGES = join(IOS, 'Showfinch/Images.xcassets');
const SHARE_PAGE_ICON = join(ROOT, 'services/functions/public/assets/icon.svg');
const LAUNCH_MARK_POINTS = 144;

/** `scale` is the finch's share of the picture's width. */
function svg(pixels: number, color: string, scale: number, ground = ''): Buffer {
  const transform = `translate(50 50) scale(${scale}) translate(-50 -50)`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" ` +
      `viewBox="0 0 100 100">${ground}<path transform="${transform}" fill="${color}" ` +
      `fill-rule="evenodd" d="${FINCH_OUTLINE}"/></svg>\n`,
  );
}

function tile(pixels: number, cornerRadius: number): Buffer {
  const ground = `<rect width="100" height="100" rx="${cornerRadius}" fill="${colors.blue}"/>`;
  return svg(pixels, colors.white, 0.72, ground);
}

function writeDrawable(name: string, dp: number, color: string, scale: number): Promise<void> {
  const xml = `<!-- Drawn by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${dp}dp"
  android:height="${dp}dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale}" android:scaleY="${scale}">
    <path
      android:fillColor="${color}"
      android:fillType="evenOdd"
      android:pathData="${FINCH_OUTLINE}" />
  </group>
</vector>
`;
  return writeFile(join(ANDROID_MAIN, 'res/drawable', `${name}.xml`), xml);
}

runCommand(async () => {
  // The App Store refuses an icon with an alpha channel, and iOS rounds the corners itself.
  await sharp(tile(1024, 0)).removeAlpha().toFile(join(IOS_IMAGES, 'AppIcon.appiconset/icon.png'));
  for (const density of [2, 3]) {
    const file = join(IOS_IMAGES, `LaunchMark.imageset/mark@${density}x.png`);
    await sharp(svg(LAUNCH_MARK_POINTS * density, colors.blue, 1)).toFile(file);
  }

  // Android may mask the first two to a circle of 61% of their width.
  await writeDrawable('ic_launcher_foreground', 108, colors.white, 0.46);
  await writeDrawable('launch_mark', 108, colors.blue, 0.5);
  await writeDrawable('ic_notification', 24, colors.white, 1);

  await writeFile(SHARE_PAGE_ICON, tile(64, 22));
});
