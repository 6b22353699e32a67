import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logoMark from '../../assets/logo-mark.png';
import signInTiles from '../../assets/sign-in-tiles.jpg';
import { SignInForm } from '../../components/account/SignInForm.js';
import {
  Column,
  KeyboardAvoidingScreen,
  ScreenStatusBar,
  ScrollContent,
  Text,
} from '../../components/ui/index.js';
import { createThemedStyles, radii, shadows, spacing, useTheme } from '../../theme/index.js';

const FORM_HEIGHT = 490;
const MIN_COLLAGE_HEIGHT = 160;
const LOGO_SIZE = 76;

export function SignInScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const collageHeight = Math.max(useWindowDimensions().height - FORM_HEIGHT, MIN_COLLAGE_HEIGHT);

  return (
    <KeyboardAvoidingScreen style={styles.screen}>
      <ScreenStatusBar hasDarkBackground />
      <ScrollContent isFullBleed bounces={false} focusedInputMargin={160}>
        <View aria-hidden style={{ height: collageHeight }}>
          <Image source={signInTiles} contentPosition="top" style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[colors.imageControlFill, 'transparent']}
            style={{ height: insets.top * 2 }}
          />
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Column gap="lg" style={styles.content}>
            <View style={styles.logoShadow}>
              <Image source={logoMark} aria-hidden style={StyleSheet.absoluteFill} />
            </View>
            <Column>
              <Text role="heading" variant="display">
                Tilecase
              </Text>
              <Text color="secondaryText">Sign in with your company account.</Text>
            </Column>
            <SignInForm />
          </Column>
        </View>
      </ScrollContent>
    </KeyboardAvoidingScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.card },
  panel: {
    marginTop: -radii.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  content: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  logoShadow: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    marginTop: -LOGO_SIZE / 2,
    borderRadius: radii.xl,
    boxShadow: shadows.floating,
  },
}));
