import { renderSvg } from '../tiles/raster.js';

const EMBLEM_MARKUP = `
  <rect width="512" height="512" rx="72" fill="#1F2A2E"/>
  <path d="M116 416V244C116 160 196 132 256 76C316 132 396 160 396 244V416Z"
    fill="none" stroke="#D2AC68" stroke-width="12" stroke-linejoin="round"/>
  <circle cx="300" cy="222" r="24" fill="#D2AC68"/>
  <path d="M314 286L256 392H314Z" fill="#D98B5F"/><path d="M314 286L372 392H314Z" fill="#A9532F"/>
  <path d="M222 228L140 392H222Z" fill="#F6EFE0"/><path d="M222 228L304 392H222Z" fill="#CDBD9D"/>`;

/** Returns the emblem of Aravali Surfaces, faceted hills in a pointed arch, as a 512 px PNG Buffer. */
export async function renderDemoCompanyLogo() {
  return renderSvg({ widthPx: 512, heightPx: 512 }, EMBLEM_MARKUP).png().toBuffer();
}
