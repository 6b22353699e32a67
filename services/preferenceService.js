const APPEARANCE_KEY = 'tilecase.appearance';
const ASKED_FOR_REMINDERS_KEY = 'tilecase.askedForReminders';
const AREA_UNIT_KEY_PREFIX = 'tilecase.areaUnit.';
const PRICE_LIST_KEY_PREFIX = 'tilecase.priceList.';
const RECENT_PRODUCTS_KEY_PREFIX = 'tilecase.recentProducts.';
const PRICE_LIST_ACCESS_KEY = 'tilecase.priceListAccess';

/** storage has AsyncStorage's getItem and setItem. */
export function createPreferenceService(storage) {
  return {
    getAppearance: async () => (await storage.getItem(APPEARANCE_KEY)) ?? 'system',
    saveAppearance: (appearance) => storage.setItem(APPEARANCE_KEY, appearance),
    findAreaUnit: (userId) => storage.getItem(AREA_UNIT_KEY_PREFIX + userId),
    saveAreaUnit: (userId, areaUnit) => storage.setItem(AREA_UNIT_KEY_PREFIX + userId, areaUnit),
    findPriceListId: (userId) => storage.getItem(PRICE_LIST_KEY_PREFIX + userId),
    savePriceListId: (userId, priceListId) => storage.setItem(PRICE_LIST_KEY_PREFIX + userId, priceListId),
    listRecentProductIds: async (userId) =>
      JSON.parse(await storage.getItem(RECENT_PRODUCTS_KEY_PREFIX + userId)) ?? [],
    saveRecentProductIds: (userId, productIds) =>
      storage.setItem(RECENT_PRODUCTS_KEY_PREFIX + userId, JSON.stringify(productIds)),
    hasAskedForReminders: async () => (await storage.getItem(ASKED_FOR_REMINDERS_KEY)) !== null,
    recordAskedForReminders: () => storage.setItem(ASKED_FOR_REMINDERS_KEY, 'true'),
    /** The signed-in user's last known { role, priceListIds }, or null. */
    findPriceListAccess: async () => JSON.parse(await storage.getItem(PRICE_LIST_ACCESS_KEY)),
    savePriceListAccess: (access) => storage.setItem(PRICE_LIST_ACCESS_KEY, JSON.stringify(access)),
  };
}
