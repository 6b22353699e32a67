import { TransitionPresets } from '@react-navigation/stack';
import { Easing } from 'react-native';

const SHEET_TRANSITION = { animation: 'timing', config: { duration: 260, easing: Easing.out(Easing.cubic) } };

function interpolateSheetStyle({ current: { progress }, layouts: { screen } }) {
  const interpolateProgress = (outputRange) => progress.interpolate({ inputRange: [0, 1], outputRange });

  return {
    cardStyle: { transform: [{ translateY: interpolateProgress([screen.height, 0]) }] },
    overlayStyle: { opacity: interpolateProgress([0, 0.55]) },
  };
}

export const STACK_SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export const SHEET_SCREEN_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'slide_from_bottom',
  cardOverlayEnabled: true,
  cardStyleInterpolator: interpolateSheetStyle,
  transitionSpec: { open: SHEET_TRANSITION, close: SHEET_TRANSITION },
  // Sheet handles its own drag, on its header only.
  gestureEnabled: false,
};

/** Also replaces sliding when the user asks for reduced motion. */
export const FADE_SCREEN_OPTIONS = TransitionPresets.ModalFadeTransition;
