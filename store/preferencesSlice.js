import { createSlice } from '@reduxjs/toolkit';
import { pickFields } from '../domain/common/changes.js';
import { userChanged } from './authSlice.js';

const MAX_KEPT_PRICE_KEY_COUNT = 200;
const MAX_RECENT_PRODUCT_COUNT = 12;
const INITIAL_USER_PREFERENCES = {
  areaUnit: null,
  priceListId: null,
  recentProductIds: [],
  keptPriceKeys: [],
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', ...INITIAL_USER_PREFERENCES },
  reducers: { preferencesChanged: (state, { payload: changes }) => ({ ...state, ...changes }) },
  extraReducers: (builder) => {
    builder.addCase(userChanged, (state) => ({ ...state, ...INITIAL_USER_PREFERENCES }));
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export function saveAppearance(appearance) {
  return (dispatch, getState, services) => {
    dispatch(preferencesChanged({ appearance }));
    return services.preferences.saveAppearance(appearance).catch(services.reportError);
  };
}

export function restoreUserPreferences(userId) {
  return async (dispatch, getState, services) => {
    dispatch(preferencesChanged(await services.preferences.findUserPreferences(userId)));
  };
}

/** changes holds any of the fields of INITIAL_USER_PREFERENCES. */
export function saveUserPreferences(changes) {
  return (dispatch, getState, services) => {
    dispatch(preferencesChanged(changes));
    const { auth, preferences } = getState();
    const userPreferences = pickFields(preferences, Object.keys(INITIAL_USER_PREFERENCES));
    return services.preferences.saveUserPreferences(auth.userId, userPreferences).catch(services.reportError);
  };
}

function prependToPreference(fieldName, value, maxCount) {
  return (dispatch, getState) => {
    const values = [...new Set([value, ...getState().preferences[fieldName]])];
    return dispatch(saveUserPreferences({ [fieldName]: values.slice(0, maxCount) }));
  };
}

export function saveRecentProduct(productId) {
  return prependToPreference('recentProductIds', productId, MAX_RECENT_PRODUCT_COUNT);
}

/** Records a choice of "Keep quoted prices". key is the result of buildKeptPriceKey. */
export function saveKeptPriceKey(key) {
  return prependToPreference('keptPriceKeys', key, MAX_KEPT_PRICE_KEY_COUNT);
}
