export function buildProduct(overrides = {}) {
  return {
    id: 'product-1',
    code: 'AU-1001',
    name: 'Statuario Gold',
    brand: 'Aurelia',
    finish: 'Polished',
    sizeMm: { w: 600, h: 1200 },
    colour: 'White',
    imageUrls: [],
    nonFaceImageUrls: [],
    tags: [],
    thumbnailUrl: null,
    boxCoverageM2: '1.44',
    piecesPerBox: 2,
    weightKgPerBox: null,
    active: true,
    version: 1,
    ...overrides,
  };
}

/** Pass the result through buildPriceListDocument to store it. */
export function buildPriceList(overrides = {}) {
  return {
    id: 'price-list-1',
    name: 'Retail',
    currency: 'INR',
    prices: { 'product-1': '1000.00' },
    isArchived: false,
    validFrom: '2020-01-01',
    validTo: null,
    adjustmentIds: [],
    version: 1,
    ...overrides,
  };
}

export function buildDeck(overrides = {}) {
  return {
    id: 'deck-1',
    ownerId: 'user-1',
    leadId: 'lead-1',
    clientName: 'Banyan Design Studio',
    title: 'Lakeview villa selection',
    items: [{ productId: 'product-1', note: '', position: 0 }],
    priceListId: null,
    version: 1,
    updatedAt: new Date(),
    ...overrides,
  };
}
