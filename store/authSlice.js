import { createSlice } from '@reduxjs/toolkit';

export const authSlice = createSlice({
  name: 'auth',
  initialState: { isRestoring: true, userId: null, wasRevoked: false, isSignOutRequested: false },
  reducers: {
    userChanged(state, { payload: userId }) {
      // The SDK also signs a disabled user out by itself, so any unrequested sign-out is a revocation.
      const wasRevoked = state.userId !== null && userId === null && !state.isSignOutRequested;
      return { isRestoring: false, userId, wasRevoked, isSignOutRequested: false };
    },
    signOutRequested(state) {
      state.isSignOutRequested = true;
    },
  },
});

export const { userChanged } = authSlice.actions;

export function revokeSession() {
  return (dispatch, getState, services) => services.account.signOut();
}

export function signOut() {
  return (dispatch, getState, services) => {
    dispatch(authSlice.actions.signOutRequested());
    return services.account.signOut();
  };
}
