import { StatusBar } from 'expo-status-bar';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../../../theme/index.js';

/** A whole screen outside any navigator, with its content in the middle. It scrolls when text is large. */
export function CenteredScreen({ children }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
