/** Renders the app icons and the splash image in assets/ from src/theme/brandMark.json. */
const path = require('node:path');

const brandMark = require('../src/theme/brandMark.json');
const { launchChromium } = require('../test/browser/support/chromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE = 1024;
const GREEN = '#8BC34A';
const DARK_GREEN = '#1B2D0F';
const WHITE = '#FFFFFF';

// `scale` is the mark's share of the image. Android shows only the central 66/108 of a layer.
const IMAGES = [
  { fileName: 'icon.png', scale: 0.72, pinColor: WHITE, earColor: DARK_GREEN, background: GREEN },
  { fileName: 'adaptive-icon.png', scale: 0.5, pinColor: WHITE, earColor: DARK_GREEN },
  { fileName: 'monochrome-icon.png', scale: 0.5, pinColor: WHITE, earColor: 'none' },
  { fileName: 'splash-icon.png', scale: 0.9, pinColor: GREEN, earColor: DARK_GREEN },
];

function buildPage({ scale, pinColor, earColor, background = 'none' }) {
  const { viewBox, pin, ear, slash } = brandMark;
  // The ear is cut out of the pin, so that it can be transparent.
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg viewBox="${viewBox}" width="${IMAGE_SIZE * scale}">
        <mask id="ear">
          <path d="${pin}" fill="white" />
          <path d="${ear}" />
          <path d="${slash}" stroke="white" stroke-width="9" />
          <path d="${slash}" stroke="black" stroke-width="4" stroke-linecap="round" />
        </mask>
        <circle cx="50" cy="44" r="33" fill="${earColor}" />
        <path d="${pin}" fill="${pinColor}" mask="url(#ear)" />
      </svg>
    </body>`;
}

async function renderImages() {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(buildPage(image));
    // The App Store refuses an icon with an alpha channel.
    const omitBackground = !image.background;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, image.fileName), omitBackground });
  }
  await browser.close();
}

renderImages();
