const APPEARANCE_KEY = 'tilecase.appearance';
const ASKED_FOR_REMINDERS_KEY = 'tilecase.askedForReminders';
const PRICE_LIST_ACCESS_KEY = 'tilecase.priceListAccess';
const USER_PREFERENCES_KEY_PREFIX = 'tilecase.userPreferences.';

/** storage has AsyncStorage's getItem and setItem. */
export function createPreferenceService(storage) {
  const readJson = async (key) => JSON.parse(await storage.getItem(key));
  const writeJson = (key, value) => storage.setItem(key, JSON.stringify(value));

  return {
    getAppearance: async () => (await storage.getItem(APPEARANCE_KEY)) ?? 'system',
    saveAppearance: (appearance) => storage.setItem(APPEARANCE_KEY, appearance),
    findUserPreferences: (userId) => readJson(USER_PREFERENCES_KEY_PREFIX + userId),
    saveUserPreferences: (userId, preferences) =>
      writeJson(USER_PREFERENCES_KEY_PREFIX + userId, preferences),
    hasAskedForReminders: async () => (await storage.getItem(ASKED_FOR_REMINDERS_KEY)) !== null,
    recordAskedForReminders: () => storage.setItem(ASKED_FOR_REMINDERS_KEY, 'true'),
    /** The signed-in user's last known { role, priceListIds }, or null. */
    findPriceListAccess: () => readJson(PRICE_LIST_ACCESS_KEY),
    savePriceListAccess: (access) => writeJson(PRICE_LIST_ACCESS_KEY, access),
  };
}
