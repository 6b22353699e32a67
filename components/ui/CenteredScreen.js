import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../../theme/index.js';
import { Column } from './Flex.js';

/** A whole screen outside any navigator, with its content in the middle. */
export function CenteredScreen({ children }) {
  const { colors, scheme } = useTheme();

  return (
    <Column fill justify="center" style={{ backgroundColor: colors.background }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </Column>
  );
}
