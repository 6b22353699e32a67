const APPEARANCE_KEY = 'tilecase.appearance';
const ASKED_FOR_REMINDERS_KEY = 'tilecase.askedForReminders';

/** storage has AsyncStorage's getItem and setItem. */
export function createPreferenceService(storage) {
  return {
    getAppearance: async () => (await storage.getItem(APPEARANCE_KEY)) ?? 'system',
    saveAppearance: (appearance) => storage.setItem(APPEARANCE_KEY, appearance),
    hasAskedForReminders: async () => (await storage.getItem(ASKED_FOR_REMINDERS_KEY)) !== null,
    recordAskedForReminders: () => storage.setItem(ASKED_FOR_REMINDERS_KEY, 'true'),
  };
}
