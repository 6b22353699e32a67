import { findUnitPrice } from '../catalogue/priceLists.js';
import { formatCurrency, formatTileSize, joinDetails } from '../common/formatting.js';
import { AREA_UNIT_LABELS } from '../quotes/area.js';
import { calculateAreaRate } from '../quotes/pricing.js';
import { LAYOUT_LABELS } from './layouts.js';
import { SCENES } from './scenes/index.js';

const ILLUSTRATION_NOTICE = 'This is an illustration. Check colour and pattern against a sample.';

function formatRate({ id, boxCoverageM2 }, { priceList, areaUnit, company }) {
  const unitPrice = findUnitPrice(priceList, id);
  if (unitPrice === null) return 'Price on request';
  const rate = calculateAreaRate({ unitPrice, boxCoverageM2 }, areaUnit);
  return `${formatCurrency(rate, priceList.currency, company.locale)} / ${AREA_UNIT_LABELS[areaUnit]}`;
}

/** Returns a { name, detail, rate } for each tiled surface of design, the surfaces that are compared first. */
function listCaptions(design, designs, records) {
  const tiledSurfaces = SCENES[design.sceneId].surfaces.filter(({ id }) => design.surfaces[id]);
  const isCommon = ({ id }) =>
    designs.every(({ surfaces }) => surfaces[id]?.productId === design.surfaces[id].productId);

  return tiledSurfaces
    .sort((first, second) => Number(isCommon(first)) - Number(isCommon(second)))
    .map((surface) => {
      const { productId, layout } = design.surfaces[surface.id];
      const product = records.productsById.get(productId);
      return {
        name: product.name,
        detail: joinDetails(
          surface.name,
          formatTileSize(product.sizeMm),
          product.finish,
          LAYOUT_LABELS[layout],
        ),
        rate: records.priceList ? formatRate(product, records) : '',
      };
    });
}

/** Returns every text of a shared image. records is { company, productsById, priceList, areaUnit }. */
export function buildSharedTexts(designs, records) {
  return {
    companyName: records.company.name,
    title: SCENES[designs[0].sceneId].name,
    captionLists: designs.map((design) => listCaptions(design, designs, records)),
    notice: ILLUSTRATION_NOTICE,
  };
}
