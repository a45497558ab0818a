import { createRequire } from 'node:module';

import sharp, { type OverlayOptions } from 'sharp';

import { drawIcon } from './pictures';

export interface BannerArtwork {
  headline: string;
  caption: string;
  /** The main illustration, then the smaller one beside it. */
  icons: [string, string];
  background: string;
  highlight: string;
}

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
);

/** `text` is Pango markup. */
function drawText(text: string, fontSize: number, color: string, top: number): OverlayOptions {
  const markup = `<span foreground="${color}">${text}</span>`;
  return {
    input: {
      text: { text: markup, font: `Figtree Bold ${fontSize}`, fontfile: FONT_FILE, rgba: true },
    },
    left: 76,
    top,
  };
}

export function drawBanner({
  headline,
  caption,
  icons,
  background,
  highlight,
}: BannerArtwork): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="500">
    <rect width="1600" height="500" fill="${background}"/>
    <circle cx="1390" cy="350" r="440" fill="#fff" opacity=".07"/>
    <circle cx="1390" cy="350" r="360" fill="#fff" opacity=".1"/>
    <circle cx="1390" cy="350" r="280" fill="${highlight}"/>
    ${drawIcon(icons[0], 1390, 295, 340)}${drawIcon(icons[1], 1140, 385, 190, -10)}
  </svg>`;
  return sharp(Buffer.from(svg))
    .composite([
      drawText('EXEMPLE · SAMPLE', 44, highlight, 56),
      drawText(headline, 92, '#FFFFFF', 124),
      drawText(caption, 56, highlight, 352),
    ])
    .png()
    .toBuffer();
}

export function drawLogo(icon: string, color: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320">
    <rect width="320" height="320" fill="${color}"/>
    <circle cx="160" cy="160" r="132" fill="#FFF8E7"/>
    ${drawIcon(icon, 160, 160, 176)}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
