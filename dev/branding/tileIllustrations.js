import sharp from 'sharp';
import { DEMO_PRODUCTS } from '../seed/demoProducts.js';
import { renderSvg } from '../tiles/raster.js';
import { renderTileImage } from '../tiles/renderTileImage.js';

const COLLAGE_TILE_SIZE_PX = 384;
const COLLAGE_PITCH_PX = 402;
// The top row is dark, because the status bar's light text overlays it.
const COLLAGE_ROWS = [
  ['nero-marquina', 'verde-alpi', 'sodalite-royal', 'portoro-gold'],
  ['natural-oak', 'calacatta-oro', 'cotto-toscano', 'alfama-indigo'],
  ['amazonia-emerald', 'terrazzo-rosso', 'zellige-lagoon', 'travertino-sand'],
  ['crema-marfil', 'athangudi-star', 'burma-teak', 'statuario-venato'],
];

const EMPTY_STATE_TILES = [
  { productId: 'terrazzo-rosso', x: 154, y: 172, sizePx: 224, angle: -14 },
  { productId: 'zellige-lagoon', x: 386, y: 172, sizePx: 224, angle: 14 },
  { productId: 'calacatta-oro', x: 270, y: 130, sizePx: 228, angle: 0 },
];

/** Draws a rounded square of the product's material, centred on (x, y) and rotated by angle degrees. */
async function drawProductTile({ productId, x, y, sizePx, angle }) {
  const [imageSpec] = DEMO_PRODUCTS.find((product) => product.id === productId).imageSpecs;
  const image = await sharp(await renderTileImage(imageSpec))
    .resize(sizePx, sizePx)
    .png()
    .toBuffer();

  return `<g transform="translate(${x} ${y}) rotate(${angle}) translate(${-sizePx / 2} ${-sizePx / 2})">
    <clipPath id="${productId}"><rect width="${sizePx}" height="${sizePx}" rx="38"/></clipPath>
    <image width="${sizePx}" height="${sizePx}" clip-path="url(#${productId})"
      href="data:image/png;base64,${image.toString('base64')}"/>
  </g>`;
}

export async function renderSignInTiles() {
  const placements = COLLAGE_ROWS.flatMap((productIds, row) =>
    productIds.map((productId, column) => ({
      productId,
      x: column * COLLAGE_PITCH_PX,
      y: row * COLLAGE_PITCH_PX,
      sizePx: COLLAGE_TILE_SIZE_PX,
      angle: 0,
    })),
  );
  const tiles = await Promise.all(placements.map(drawProductTile));
  const markup = `<rect width="100%" height="100%" fill="#F2F2F7"/>
    <g transform="translate(-105 45) rotate(-10)">${tiles.join('')}</g>`;

  return renderSvg({ widthPx: 1170, heightPx: 1100 }, markup).jpeg({ quality: 86, mozjpeg: true }).toBuffer();
}

export async function renderEmptyStateTiles() {
  const tiles = await Promise.all(EMPTY_STATE_TILES.map(drawProductTile));
  const markup = `<filter id="shadow" x="-25%" y="-25%" width="150%" height="150%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="8" stdDeviation="9" flood-opacity="0.22"/>
    </filter>
    ${tiles.map((tile) => `<g filter="url(#shadow)">${tile}</g>`).join('')}`;

  return renderSvg({ widthPx: 540, heightPx: 340 }, markup).png({ palette: true, effort: 10 }).toBuffer();
}
