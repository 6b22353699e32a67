import { isQuotable } from '../../../domain/catalogue/priceLists.js';
import { omitFields } from '../../../domain/common/changes.js';
import { replaceLineTile } from '../../../domain/quotes/lineTiles.js';
import { buildLine, validateNewLine } from '../../../domain/quotes/quoteDrafts.js';
import { getBaseRoomName, listRoomLines } from '../../../domain/quotes/roomEdits.js';
import { EMPTY_DIMENSION_INPUT, formatDimensionInput } from '../../../domain/quotes/roomInput.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { useSession } from '../../../hooks/useSession.js';
import { useOpenSheet, useShowToast } from '../../ui/index.js';
import { TilePickerSheet } from '../TilePickerSheet.js';

const PICKER_TITLES = {
  floor: 'Floor tile',
  wall: 'Wall tile',
  skirting: 'Skirting tile',
  other: 'Choose a tile',
};

function buildSurfaceFields(kind, scale) {
  if (kind === 'wall') return { bottom: EMPTY_DIMENSION_INPUT, top: EMPTY_DIMENSION_INPUT };
  if (kind === 'skirting') return { height: scale === 'meters' ? '10' : '4' };
  return { area: '' };
}

/** priceList is null when the draft's list has ended: dimensions can still change, but no tile can be added. */
export function useSurfaceActions({ form, parsedInput, surfaceArray }, { draft, priceList }) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { locale } = useSession().company;
  const productsById = useProductsById();
  const priceListError = validateNewLine({ lineCount: 0, priceList, currency: draft.currency });
  const getSurfaces = () => form.getValues('surfaces');
  const getFloorIndex = () => getSurfaces().findIndex(({ kind }) => kind === 'floor');
  const setLine = (index, line) => surfaceArray.update(index, { ...getSurfaces()[index], line });

  async function pickProduct(kind) {
    if (priceListError) {
      showToast({ message: priceListError, isError: true });
      return null;
    }
    const lines = [...draft.lines, ...getSurfaces().flatMap(({ line }) => line ?? [])];
    return openSheet(TilePickerSheet, { priceList, lines, title: PICKER_TITLES[kind] });
  }

  function findQuotableProduct(line) {
    const product = productsById.get(line?.productId);
    return !priceListError && product && isQuotable(product, priceList) ? product : null;
  }

  async function addSurface(kind) {
    const isSkirting = kind === 'skirting';
    if (isSkirting && getSurfaces().some((surface) => surface.kind === kind)) return;
    const floorProduct = findQuotableProduct(getSurfaces()[getFloorIndex()].line);
    const product = isSkirting && floorProduct ? floorProduct : await pickProduct(kind);
    if (!product) return;
    const line = buildLine(product, priceList);
    surfaceArray.append(
      { kind, ...buildSurfaceFields(kind, form.getValues('scale')), line },
      { shouldFocus: false },
    );
  }

  async function changeTile(index) {
    const { kind, line } = getSurfaces()[index];
    const product = await pickProduct(kind);
    if (!product || product.id === line?.productId) return;
    // With another tile, a part of a pooled line leaves its pool.
    setLine(
      index,
      line
        ? replaceLineTile(omitFields(line, ['poolId']), product, priceList)
        : buildLine(product, priceList),
    );
  }

  /** Types out where the band after index starts, so that it does not move when the band at index is removed. */
  function fixNextBandBottom(index) {
    const nextIndex = parsedInput.surfaces.findIndex(
      ({ kind }, otherIndex) => otherIndex > index && kind === 'wall',
    );
    const hasOwnTop = Boolean(parsedInput.surfaces[index]?.top);
    if (nextIndex === -1 || !hasOwnTop) return;
    form.setValue(
      `surfaces.${nextIndex}.bottom`,
      formatDimensionInput(parsedInput.surfaces[nextIndex].bottom, locale),
    );
  }

  function removeSurface(index) {
    if (index === getFloorIndex()) {
      setLine(index, null);
      return;
    }
    fixNextBandBottom(index);
    surfaceArray.remove(index);
  }

  /** Gives an untiled floor the tile of the draft's last room with baseName. */
  function suggestFloorTile(baseName) {
    const floorIndex = getFloorIndex();
    const similarRoom = draft.rooms.findLast(({ name }) => getBaseRoomName(name) === baseName);
    if (!similarRoom || getSurfaces()[floorIndex].line) return;
    const isMainFloor = ({ surface, alternativeToLineId }) =>
      surface?.kind === 'floor' && alternativeToLineId === null;
    const product = findQuotableProduct(listRoomLines(draft, similarRoom.id).find(isMainFloor));
    if (product) setLine(floorIndex, buildLine(product, priceList));
  }

  return { addSurface, changeTile, removeSurface, suggestFloorTile };
}
