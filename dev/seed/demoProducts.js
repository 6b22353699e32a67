import { HANDMADE_COLLECTIONS } from '../tiles/collections/handmadeCollections.js';
import { MARBLE_COLLECTIONS } from '../tiles/collections/marbleCollections.js';
import { STONE_COLLECTIONS } from '../tiles/collections/stoneCollections.js';
import { WOOD_COLLECTIONS } from '../tiles/collections/woodCollections.js';

const COLLECTIONS = [
  ...MARBLE_COLLECTIONS,
  ...STONE_COLLECTIONS,
  ...WOOD_COLLECTIONS,
  ...HANDMADE_COLLECTIONS,
];

const BRAND_CODES = { Kilnhouse: 'KH', Marvella: 'MV', Stonara: 'ST', Timberline: 'TL', Urbane: 'UR' };

const FORMATS = {
  '300x300': {
    sizeCode: '3030',
    piecesPerBox: 10,
    boxCoverageM2: '0.9',
    weightKgPerBox: '14.5',
    widthPx: 720,
  },
  '300x450': { sizeCode: '3045', piecesPerBox: 6, boxCoverageM2: '0.81', weightKgPerBox: '11', widthPx: 600 },
  '300x600': { sizeCode: '3060', piecesPerBox: 5, boxCoverageM2: '0.9', weightKgPerBox: '15', widthPx: 540 },
  '600x600': { sizeCode: '6060', piecesPerBox: 4, boxCoverageM2: '1.44', weightKgPerBox: '27', widthPx: 720 },
  '200x1200': { sizeCode: '2012', piecesPerBox: 5, boxCoverageM2: '1.2', weightKgPerBox: '24', widthPx: 480 },
  '600x1200': {
    sizeCode: '6012',
    piecesPerBox: 2,
    boxCoverageM2: '1.44',
    weightKgPerBox: '29.5',
    widthPx: 640,
  },
  '800x800': { sizeCode: '8080', piecesPerBox: 3, boxCoverageM2: '1.92', weightKgPerBox: '38', widthPx: 720 },
  '800x1600': {
    sizeCode: '8016',
    piecesPerBox: 2,
    boxCoverageM2: '2.56',
    weightKgPerBox: '52',
    widthPx: 640,
  },
  '1200x1200': {
    sizeCode: '1212',
    piecesPerBox: 2,
    boxCoverageM2: '2.88',
    weightKgPerBox: '60',
    widthPx: 720,
  },
};

const FEATURED_FACE_COUNTS = {
  'aegean-zellige': 2,
  'alpine-oak': 2,
  'amalfi-terrazzo': 2,
  'amazonia-emerald': 2,
  'calacatta-oro': 3,
  'crema-marfil': 2,
  'natural-oak': 2,
  'statuario-venato': 2,
  'terrazzo-rosso': 2,
  'travertino-sand': 2,
  'verde-alpi': 3,
  'zellige-lagoon': 2,
};

const COLOURWAY_PRICE_INCREMENT = 0.02;

function buildProduct(
  { brand, finish, size, tags, basePrice, imageOptions },
  [name, colour, palette],
  colourwayIndex,
) {
  const { sizeCode, piecesPerBox, boxCoverageM2, weightKgPerBox, widthPx } = FORMATS[size];
  const [w, h] = size.split('x').map(Number);
  const words = name.split(' ');
  const id = words.join('-').toLowerCase();
  const nameCode = `${name[0]}${words.at(-1).slice(0, 3)}`.toUpperCase();
  const price = basePrice * (1 + colourwayIndex * COLOURWAY_PRICE_INCREMENT);

  return {
    id,
    code: `${BRAND_CODES[brand]}-${sizeCode}-${nameCode}`,
    name,
    brand,
    finish,
    sizeMm: { w, h },
    colour,
    boxCoverageM2,
    piecesPerBox,
    weightKgPerBox,
    tags,
    active: true,
    retailPrice: (Math.round(price / 10) * 10).toFixed(2),
    imageSpecs: Array.from({ length: FEATURED_FACE_COUNTS[id] ?? 1 }, (_, faceIndex) => ({
      ...imageOptions,
      palette: palette.split(' '),
      seed: `${id}-${faceIndex}`,
      widthPx,
      heightPx: (widthPx * h) / w,
    })),
  };
}

/** retailPrice is in INR per box. imageSpecs are arguments of renderTileImage; the first is the card's. */
export const DEMO_PRODUCTS = COLLECTIONS.flatMap((collection) =>
  collection.colourways.map((colourway, index) => buildProduct(collection, colourway, index)),
);
