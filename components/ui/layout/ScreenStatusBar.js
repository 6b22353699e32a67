import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../../../theme/index.js';

/** Screens stay mounted when covered, so only the focused one sets the status bar style. */
export function ScreenStatusBar({ hasDarkBackground }) {
  const isFocused = useIsFocused();
  const { scheme } = useTheme();
  return isFocused ? <StatusBar style={hasDarkBackground || scheme === 'dark' ? 'light' : 'dark'} /> : null;
}
