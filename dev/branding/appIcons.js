import { renderSvg } from '../tiles/raster.js';

const ICON_SIZE_PX = 1024;
const ACCENT_COLOUR = '#FFB340';

/** Draws the four-tile mark, centred in a 100 × 100 box and sizePct wide. */
function drawMark(sizePct, accentColour = ACCENT_COLOUR) {
  const drawTile = (transform, colour) =>
    `<rect x="-23" y="-23" width="46" height="46" rx="10" fill="${colour}" transform="${transform}"/>`;

  return `<g transform="translate(50 50) scale(${sizePct / 100})">
    ${['-27 -27', '-27 27', '27 27'].map((centre) => drawTile(`translate(${centre})`, '#FFFFFF')).join('')}
    ${drawTile('translate(27.5 -28.5) rotate(18) scale(0.88)', accentColour)}
  </g>`;
}

function drawBackground(cornerRadiusPct) {
  return `<linearGradient id="crimson" x2="0.5" y2="1">
      <stop stop-color="#B3162A"/><stop offset="1" stop-color="#860B17"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadiusPct}" fill="url(#crimson)"/>`;
}

function renderIcon(markup, sizePx = ICON_SIZE_PX) {
  return renderSvg(
    { widthPx: sizePx, heightPx: sizePx },
    `<g transform="scale(${sizePx / 100})">${markup}</g>`,
  ).png();
}

/** The App Store rejects an icon with an alpha channel. */
export function renderAppIcon() {
  return renderIcon(drawBackground(0) + drawMark(54))
    .removeAlpha()
    .toBuffer();
}

/** The mark fits Android's safe zone, a circle whose diameter is 61% of the canvas. */
export function renderAdaptiveIcon(accentColour) {
  return renderIcon(drawMark(38, accentColour)).toBuffer();
}

export function renderMonochromeIcon() {
  return renderAdaptiveIcon('#FFFFFF');
}

/** The mark fits the inscribed circle, because Android masks the splash icon. */
export function renderSplashIcon() {
  return renderIcon(drawMark(60)).toBuffer();
}

export function renderLogoMark() {
  return renderIcon(drawBackground(27) + drawMark(51), 256).toBuffer();
}
