import { StatusBar } from 'expo-status-bar';
import { Image, View } from 'react-native';
import splashIcon from '../../../assets/splash-icon.png';
import { createThemedStyles } from '../../../theme/index.js';
import { Spinner } from './LoadingState.js';

// Equals the splash screen's imageWidth in app.config.js.
const ICON_SIZE = 160;

/** Continues the native splash screen, with a spinner, while the session loads. */
export function LaunchScreen() {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Image source={splashIcon} fadeDuration={0} resizeMode="contain" style={styles.icon} />
      <View style={styles.spinner}>
        <Spinner size="small" color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.splashBackground,
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE },
  spinner: { position: 'absolute', bottom: '20%' },
}));
