import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import {
  ReportErrorContext,
  SHEET_ROUTE_NAME,
  SheetScreen,
  ToastProvider,
  useOpenSheet,
} from '../../../components/ui/index.js';
import { getCalendarDate } from '../../../domain/common/calendarDates.js';
import { ServicesContext } from '../../../hooks/useServices.js';
import { SessionContext } from '../../../hooks/useSession.js';
import { guardScreen } from '../../../navigation/guardScreen.js';
import { SHEET_SCREEN_OPTIONS, STACK_SCREEN_OPTIONS } from '../../../navigation/screenOptions.js';
import { nativeDatePicker } from '../../../services/device/nativeDatePicker.js';
import { userChanged } from '../../../store/authSlice.js';
import { createStore } from '../../../store/createStore.js';
import { ThemeProvider } from '../../../theme/index.js';
import { buildCompanySettings, buildUser } from '../builders.js';
import { reportError } from '../reportedErrors.js';

const Stack = createStackNavigator();

const PreviousScreen = () => null;

/** A call to a service that has no stub throws a TypeError, which reportError turns into a test failure. */
function buildServices({ device, mediaStore, ...services } = {}) {
  return {
    reportError,
    device: {
      datePicker: nativeDatePicker,
      haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
      ...device,
    },
    preferences: { saveUserPreferences: jest.fn().mockResolvedValue() },
    mediaStore: { getImageSource: (url) => ({ uri: url }), ...mediaStore },
    ...services,
  };
}

/**
 * Renders Screen as the route 'Current', above an empty route 'Previous', with a real store over stub services.
 * user and company override the session's fields. Returns { store, services, navigationRef, onNavigate }.
 * onNavigate is a mock that receives (routeName, params) for each navigation to another screen.
 */
export function renderScreen(
  Screen,
  { params, services: stubs, user, company, currentDate, appearance = 'light' } = {},
) {
  const services = buildServices(stubs);
  const session = { user: buildUser(user), company: buildCompanySettings(company) };
  session.currentDate = currentDate ?? getCalendarDate(Date.now(), session.company.timeZone);
  const store = createStore(services);
  store.dispatch(userChanged(session.user.id));
  const navigationRef = createNavigationContainerRef();
  const onNavigate = jest.fn();

  const navigator = (
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Current', params }] }}
      onUnhandledAction={({ payload }) => onNavigate(payload.name, payload.params)}
    >
      <Stack.Navigator screenOptions={{ ...STACK_SCREEN_OPTIONS, animation: 'none' }}>
        <Stack.Screen name="Previous" component={PreviousScreen} />
        <Stack.Screen name="Current" component={guardScreen(Screen)} />
        <Stack.Screen
          name={SHEET_ROUTE_NAME}
          component={guardScreen(SheetScreen)}
          options={{ ...SHEET_SCREEN_OPTIONS, animation: 'none' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );

  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ThemeProvider appearance={appearance}>
            <ToastProvider>
              <ReportErrorContext value={reportError}>
                <SessionContext value={session}>{navigator}</SessionContext>
              </ReportErrorContext>
            </ToastProvider>
          </ThemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return { store, services, navigationRef, onNavigate };
}

/** Like renderScreen, for an element. */
export function renderComponent(element, options) {
  const ElementScreen = () => element;
  return renderScreen(ElementScreen, options);
}

/** Like renderScreen, for a sheet. Also returns onClose, a mock that receives the result of openSheet. */
export function renderSheet(SheetComponent, props, options) {
  const onClose = jest.fn();

  function SheetOpenerScreen() {
    const openSheet = useOpenSheet();
    useEffect(() => {
      openSheet(SheetComponent, props).then(onClose);
    }, [openSheet]);
    return null;
  }

  return { ...renderScreen(SheetOpenerScreen, options), onClose };
}
