import { createSlice } from '@reduxjs/toolkit';
import { userChanged } from './authSlice.js';

const MAX_RECENT_PRODUCT_COUNT = 12;
const INITIAL_USER_PREFERENCES = { areaUnit: null, priceListId: null, recentProductIds: [] };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', ...INITIAL_USER_PREFERENCES },
  reducers: {
    appearanceChanged(state, { payload: appearance }) {
      state.appearance = appearance;
    },
    areaUnitChanged(state, { payload: areaUnit }) {
      state.areaUnit = areaUnit;
    },
    recentProductsChanged(state, { payload: productIds }) {
      state.recentProductIds = productIds;
    },
    priceListSelected(state, { payload: priceListId }) {
      state.priceListId = priceListId;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(userChanged, (state) => ({ ...state, ...INITIAL_USER_PREFERENCES }));
  },
});

export const { appearanceChanged } = preferencesSlice.actions;
const { areaUnitChanged, priceListSelected, recentProductsChanged } = preferencesSlice.actions;

export function saveAppearance(appearance) {
  return (dispatch, getState, services) => {
    dispatch(appearanceChanged(appearance));
    return services.preferences.saveAppearance(appearance).catch(services.reportError);
  };
}

export function restoreUserPreferences(userId) {
  return async (dispatch, getState, { preferences }) => {
    dispatch(priceListSelected(await preferences.findPriceListId(userId)));
    dispatch(areaUnitChanged(await preferences.findAreaUnit(userId)));
    dispatch(recentProductsChanged(await preferences.listRecentProductIds(userId)));
  };
}

export function saveAreaUnit(areaUnit) {
  return (dispatch, getState, services) => {
    dispatch(areaUnitChanged(areaUnit));
    return services.preferences.saveAreaUnit(getState().auth.userId, areaUnit).catch(services.reportError);
  };
}

export function savePriceListId(priceListId) {
  return (dispatch, getState, services) => {
    dispatch(priceListSelected(priceListId));
    return services.preferences
      .savePriceListId(getState().auth.userId, priceListId)
      .catch(services.reportError);
  };
}

export function saveRecentProduct(productId) {
  return (dispatch, getState, services) => {
    const { auth, preferences } = getState();
    const productIds = [...new Set([productId, ...preferences.recentProductIds])].slice(
      0,
      MAX_RECENT_PRODUCT_COUNT,
    );
    dispatch(recentProductsChanged(productIds));
    return services.preferences.saveRecentProductIds(auth.userId, productIds).catch(services.reportError);
  };
}
