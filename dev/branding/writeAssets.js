import { mkdir, writeFile } from 'node:fs/promises';
import {
  renderAdaptiveIcon,
  renderAppIcon,
  renderLogoMark,
  renderMonochromeIcon,
  renderSplashIcon,
} from './appIcons.js';
import { renderEmptyStateTiles, renderSignInTiles } from './tileIllustrations.js';

const OUTPUT_DIRECTORY = new URL('../../assets/', import.meta.url);

const ASSET_RENDERERS = {
  'icon.png': renderAppIcon,
  'adaptive-icon.png': renderAdaptiveIcon,
  'monochrome-icon.png': renderMonochromeIcon,
  'splash-icon.png': renderSplashIcon,
  'logo-mark.png': renderLogoMark,
  'sign-in-tiles.jpg': renderSignInTiles,
  'empty-state-tiles.png': renderEmptyStateTiles,
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, renderAsset] of Object.entries(ASSET_RENDERERS)) {
  const image = await renderAsset();
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), image);
  console.log(`assets/${fileName}: ${Math.ceil(image.length / 1024)} KB`);
}
