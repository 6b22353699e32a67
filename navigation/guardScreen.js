// An asynchronous action can outlive its screen. Once the screen has closed, these guards
// stop the action from navigating and from opening a sheet or a native dialog.
import { CommonActions, NavigationContext, StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { ScreenOpenContext, useRemoveToastAction } from '../components/ui/index.js';
import { ServicesContext, useServices } from '../hooks/useServices.js';

const NAVIGATION_METHOD_NAMES = ['dispatch', 'navigate', 'pop', 'popTo', 'popToTop', 'reset', 'setParams'];

function guardNavigation(navigation, routeKey, isScreenOpen) {
  // Without a target, a stack applies these two actions to its top screen instead of their source.
  const dispatchToOwnRoute = (action) =>
    navigation.dispatch({ ...action, target: navigation.getState().key });
  const isTopRoute = () => navigation.getState().routes.at(-1).key === routeKey;
  const methodEntries = [
    ...NAVIGATION_METHOD_NAMES.map((name) => [name, navigation[name]]),
    // Unlike navigate, push would add a second screen for the second tap of a double tap.
    ['push', (routeName, params) => isTopRoute() && navigation.push(routeName, params)],
    ['goBack', () => dispatchToOwnRoute(CommonActions.goBack())],
    ['replace', (routeName, params) => dispatchToOwnRoute(StackActions.replace(routeName, params))],
  ];
  const guardedEntries = methodEntries.map(([name, method]) => [
    name,
    (...args) => (isScreenOpen() ? method(...args) : undefined),
  ]);
  return { ...navigation, ...Object.fromEntries(guardedEntries) };
}

/** After the screen has closed, each dialog resolves as if the user had cancelled it. */
function guardDevice(device, isScreenOpen) {
  const guardDialog =
    (adapterName, functionName, canceledResult) =>
    async (...args) =>
      isScreenOpen() ? device[adapterName][functionName](...args) : canceledResult;

  return {
    ...device,
    files: {
      ...device.files,
      openFile: guardDialog('files', 'openFile', undefined),
      shareFile: guardDialog('files', 'shareFile', undefined),
      saveFile: guardDialog('files', 'saveFile', false),
    },
    pickers: {
      ...device.pickers,
      pickPhotos: guardDialog('pickers', 'pickPhotos', []),
      pickFiles: guardDialog('pickers', 'pickFiles', []),
    },
  };
}

/** A removed screen stays mounted during its animation, and sign-out unmounts a screen without removing it. */
function useIsScreenOpen(navigation, routeKey) {
  const isUnmountedRef = useRef(false);
  useEffect(() => {
    isUnmountedRef.current = false;
    return () => {
      isUnmountedRef.current = true;
    };
  }, []);

  return useCallback(
    () => !isUnmountedRef.current && navigation.getState().routes.some(({ key }) => key === routeKey),
    [navigation, routeKey],
  );
}

/** Returns the component to register in a stack for Screen. */
export function guardScreen(Screen) {
  return function GuardedScreen({ navigation, route }) {
    const services = useServices();
    const isScreenOpen = useIsScreenOpen(navigation, route.key);
    useRemoveToastAction(isScreenOpen);
    const guardedNavigation = useMemo(
      () => guardNavigation(navigation, route.key, isScreenOpen),
      [navigation, route.key, isScreenOpen],
    );
    const guardedServices = useMemo(
      () => ({ ...services, device: guardDevice(services.device, isScreenOpen) }),
      [services, isScreenOpen],
    );

    return (
      <ScreenOpenContext value={isScreenOpen}>
        <NavigationContext value={guardedNavigation}>
          <ServicesContext value={guardedServices}>
            <Screen navigation={guardedNavigation} route={route} />
          </ServicesContext>
        </NavigationContext>
      </ScreenOpenContext>
    );
  };
}
