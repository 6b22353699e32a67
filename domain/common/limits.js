// firestore.rules repeats the limits that a client write could exceed, and tests/rules compares them.
export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_SIZE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_PIXEL_COUNT = 50_000_000;
export const MAX_PRODUCT_COUNT = 20_000;
export const MAX_PRODUCT_IMAGE_COUNT = 8;
export const MAX_TILE_SIDE_MM = 10_000;
export const MAX_PIECES_PER_BOX = 10_000;
export const MAX_BOX_COVERAGE_M2 = 1000;
export const MAX_BOX_WEIGHT_KG = 5000;
export const WEIGHT_DECIMAL_PLACES = 3;
export const MAX_QUOTE_LINE_COUNT = 100;
export const MAX_ROOM_COUNT = 100;
export const MAX_EXTRA_COUNT = 30;
export const MAX_PAYMENT_COUNT = 30;
export const DISCOUNT_DECIMAL_PLACES = 10;
export const MAX_DECK_ITEM_COUNT = 100;
export const MAX_COMPARED_TILE_COUNT = 3;
export const MAX_SLIDE_COUNT = 300;
export const PREVIEW_PRODUCT_COUNT = 4;
export const MAX_SURFACE_COUNT = 30;
export const MAX_AREA_M2 = 100_000;
// Of an area in the unit it was entered in, and of boxCoverageM2. A conversion to areaM2 is never rounded.
export const AREA_DECIMAL_PLACES = 4;
export const MAX_WASTE_PCT = 30;
export const MAX_TAX_RATE_PCT = 100;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_SEARCH_TOKEN_COUNT = 400;
export const MAX_IMPORT_SIZE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const IMPORT_BATCH_SIZE = 2000;
export const MAX_VALIDITY_DAY_COUNT = 365;
export const MAX_LIST_ITEM_COUNT = 200;
// The dashboard runs a query for each reason.
export const MAX_LOSS_REASON_COUNT = 20;
// Before the decimal separator.
export const MAX_PRICE_DIGIT_COUNT = 12;
export const MAX_UNIT_PRICE = `${'9'.repeat(MAX_PRICE_DIGIT_COUNT)}.99`;
// A Firestore document holds 1 MiB.
export const MAX_DECK_ITEMS_BYTES = 1_000_000;
