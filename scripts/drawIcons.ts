// Redraws the committed icons, a paw inside a fence: CHROMIUM=$(which chromium) npx tsx scripts/drawIcons.ts
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

const ANDROID_DRAWABLES = 'android/app/src/main/res/drawable';
const IOS_ICON =
  'ios/DogVirtualFence/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const IOS_PIXELS = 1024;
const NAVY = '#1E3A8A';
const WHITE = '#FFFFFF';

/** Android's adaptive canvas, of which only the middle 66 are sure to show. */
const CANVAS = 108;
const CENTRE = CANVAS / 2;
const FENCE_RADIUS = 27;
const FENCE_POSTS = 20;

const oval = (x: number, y: number, across: number, up = across) =>
  `M${(x - across).toFixed(2)},${y.toFixed(2)}` +
  `a${across},${up} 0 1,0 ${2 * across},0a${across},${up} 0 1,0 ${
    -2 * across
  },0z`;

const PAW =
  oval(41, 51.5, 3.5, 4.5) +
  oval(49, 43, 3.75, 5) +
  oval(59, 43, 3.75, 5) +
  oval(67, 51.5, 3.5, 4.5) +
  'M54,51c-5,0 -6,4 -9,7c-4,4 -2,10 3,10c2,0 4,-1 6,-1s4,1 6,1c5,0 7,-6 3,-10c-3,-3 -4,-7 -9,-7z';

const FENCE = Array.from({ length: FENCE_POSTS }, (_, post) => {
  const angle = (2 * Math.PI * post) / FENCE_POSTS;
  return oval(
    CENTRE + FENCE_RADIUS * Math.cos(angle),
    CENTRE + FENCE_RADIUS * Math.sin(angle),
    2,
  );
}).join('');

/** Shows the middle `visible` units of the canvas. */
function writeDrawable(
  name: string,
  path: string,
  colour: string,
  dp: number,
  visible: number,
) {
  const shift = (visible - CANVAS) / 2;
  writeFileSync(
    `${ANDROID_DRAWABLES}/${name}.xml`,
    `<!-- Drawn by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${visible}" android:viewportHeight="${visible}">
    <group android:translateX="${shift}" android:translateY="${shift}">
        <path android:fillColor="${colour}" android:pathData="${path}" />
    </group>
</vector>
`,
  );
}

async function writeIosIcon() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM,
  });
  const page = await browser.newPage({
    viewport: { width: IOS_PIXELS, height: IOS_PIXELS },
  });
  await page.setContent(
    `<body style="margin:0;background:${NAVY}"><svg viewBox="17 17 74 74" style="display:block"><path fill="${WHITE}" d="${PAW}${FENCE}"/></svg>`,
  );
  await page.screenshot({ path: IOS_ICON });
  await browser.close();
}

const GROUND = `M0,0h${CANVAS}v${CANVAS}h-${CANVAS}z`;
writeDrawable('ic_launcher_ground', GROUND, NAVY, CANVAS, CANVAS);
writeDrawable('ic_launcher_mark', PAW + FENCE, WHITE, CANVAS, CANVAS);
writeDrawable('ic_notification', PAW, WHITE, 24, 38);
void writeIosIcon();
