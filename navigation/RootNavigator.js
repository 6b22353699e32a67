import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { SessionProvider } from '../components/account/SessionProvider.js';
import { LaunchScreen, SHEET_ROUTE_NAME, SheetScreen } from '../components/ui/index.js';
import { SignInScreen } from '../screens/account/SignInScreen.js';
import { ImageViewerScreen } from '../screens/media/ImageViewerScreen.js';
import { useTheme } from '../theme/index.js';
import { guardScreen } from './guardScreen.js';
import { FADE_SCREEN_OPTIONS, SHEET_SCREEN_OPTIONS, STACK_SCREEN_OPTIONS } from './screenOptions.js';
import { TabNavigator } from './TabNavigator.js';
import { TransitionTouchBlocker } from './TransitionTouchBlocker.js';

const Stack = createStackNavigator();

const GuardedImageViewerScreen = guardScreen(ImageViewerScreen);
const GuardedSheetScreen = guardScreen(SheetScreen);
const GuardedSignInScreen = guardScreen(SignInScreen);

function renderStackLayout({ state, children }) {
  return <TransitionTouchBlocker navigationState={state}>{children}</TransitionTouchBlocker>;
}

function RootStack({ children }) {
  const sheetOptions = { ...SHEET_SCREEN_OPTIONS, ...(useReducedMotion() && FADE_SCREEN_OPTIONS) };

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} layout={renderStackLayout}>
      {children}
      <Stack.Screen name={SHEET_ROUTE_NAME} component={GuardedSheetScreen} options={sheetOptions} />
    </Stack.Navigator>
  );
}

function AuthenticatedStack() {
  return (
    <SessionProvider>
      <RootStack>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="ImageViewer"
          component={GuardedImageViewerScreen}
          options={{ ...FADE_SCREEN_OPTIONS, gestureEnabled: false }}
        />
      </RootStack>
    </SessionProvider>
  );
}

function SignInStack() {
  return (
    <RootStack>
      <Stack.Screen name="SignIn" component={GuardedSignInScreen} />
    </RootStack>
  );
}

export function RootNavigator() {
  const { isRestoring, userId } = useSelector((state) => state.auth);
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  if (isRestoring) return <LaunchScreen />;

  return (
    <NavigationContainer theme={theme}>
      {userId ? <AuthenticatedStack /> : <SignInStack />}
    </NavigationContainer>
  );
}
