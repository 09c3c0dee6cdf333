// Renders assets/icon.svg into both native projects.
import sharp from 'sharp';

const BACKGROUND = '#111111';
const IOS_ASSETS = 'ios/Linecutter/Images.xcassets';

const OUTPUTS = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    sizePx: 1024,
    marginPx: 0,
  },
  {
    path: `${IOS_ASSETS}/LaunchLogo.imageset/logo@2x.png`,
    sizePx: 320,
    marginPx: 0,
  },
  {
    path: `${IOS_ASSETS}/LaunchLogo.imageset/logo@3x.png`,
    sizePx: 480,
    marginPx: 0,
  },
  {
    // The margin keeps the arrow inside an adaptive icon's 66 dp safe circle.
    path: 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.png',
    sizePx: 432,
    marginPx: 80,
  },
];

async function generateIcons(): Promise<void> {
  for (const { path, sizePx, marginPx } of OUTPUTS) {
    await sharp('assets/icon.svg', { density: 1024 })
      .resize(sizePx - 2 * marginPx)
      .extend({
        top: marginPx,
        right: marginPx,
        bottom: marginPx,
        left: marginPx,
        background: BACKGROUND,
      })
      // The App Store rejects an icon that has an alpha channel.
      .removeAlpha()
      .toFile(path);
  }
}

void generateIcons();
