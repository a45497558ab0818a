import { icons as iconSet } from '@iconify-json/fluent-emoji-flat';
import sharp from 'sharp';

// The illustrations are Microsoft's Fluent Emoji (MIT), on a 32-unit grid.
const ICON_GRID_SIZE = 32;

const BACKGROUNDS = [
  { sky: '#FCEFD4', hill: '#EBD5A4', ground: '#CF9F68' },
  { sky: '#DCEFF7', hill: '#B4D9B0', ground: '#86B96F' },
  { sky: '#FBE3D3', hill: '#F0C3A3', ground: '#C77B52' },
  { sky: '#E6F2DA', hill: '#C3DEA6', ground: '#9CBF75' },
  { sky: '#E8E6F5', hill: '#C6D4C5', ground: '#B99672' },
] as const;

export function drawIcon(
  name: string,
  centerX: number,
  centerY: number,
  size: number,
  angle = 0,
): string {
  const icon = iconSet.icons[name];
  if (!icon) throw new Error(`The illustration set has no icon named ${name}`);
  const offset = -ICON_GRID_SIZE / 2;
  const transform = `translate(${centerX} ${centerY}) rotate(${angle}) scale(${size / ICON_GRID_SIZE}) translate(${offset} ${offset})`;
  return `<g transform="${transform}">${icon.body}</g>`;
}

function drawCrate(icon: string): string {
  const produce = [
    drawIcon(icon, 335, 190, 190, -12),
    drawIcon(icon, 470, 195, 190, 14),
    drawIcon(icon, 250, 290, 190, -20),
    drawIcon(icon, 550, 290, 190, 18),
    drawIcon(icon, 400, 295, 200, 4),
  ];
  const slats = [345, 410, 475].map(
    (y) => `<rect x="140" y="${y}" width="520" height="52" rx="8" fill="#B9834F"/>`,
  );
  return `${produce.join('')}<rect x="160" y="350" width="480" height="170" fill="#6E4524"/>${slats.join('')}
    <path d="M175 340v192M625 340v192" stroke="#98653A" stroke-width="40"/>`;
}

function drawSack(icon: string, offsetX: number, offsetY: number, scale: number): string {
  return `<g transform="translate(${offsetX} ${offsetY}) scale(${scale})">
    <path d="M-60 -380l-30 -65q90 -25 180 0l-30 65q115 70 115 280q0 100 -60 100h-230q-60 0 -60 -100q0 -210 115 -280z" fill="#F7F1E3" stroke="#CDBF9F" stroke-width="6"/>
    <rect x="-72" y="-392" width="144" height="22" rx="11" fill="#8A5A2E"/>${drawIcon(icon, 0, -165, 220)}</g>`;
}

const SCENES = {
  crate: drawCrate,
  sacks: (icon: string): string =>
    drawSack(icon, 190, 490, 0.7) + drawSack(icon, 610, 490, 0.7) + drawSack(icon, 400, 535, 1),
  group: (icon: string): string =>
    drawIcon(icon, 165, 310, 200) + drawIcon(icon, 650, 320, 220) + drawIcon(icon, 400, 370, 350),
  single: (icon: string): string => drawIcon(icon, 400, 320, 440),
};

export type Scene = keyof typeof SCENES;

export function drawPicture(icon: string, scene: Scene, backgroundIndex: number): Promise<Buffer> {
  const { sky, hill, ground } = BACKGROUNDS[backgroundIndex % BACKGROUNDS.length] ?? BACKGROUNDS[0];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="${sky}"/>
    <circle cx="690" cy="95" r="52" fill="#fff" opacity=".7"/>
    <path d="M0 330q170 -130 380 -20q220 -120 420 -10v300h-800z" fill="${hill}"/>
    <path d="M0 430q400 -60 800 0v170h-800z" fill="${ground}"/>
    <ellipse cx="400" cy="530" rx="290" ry="26" opacity=".14"/>
    ${SCENES[scene](icon)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
