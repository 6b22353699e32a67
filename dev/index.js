import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App.js';
import { nativeDevice } from '../services/device/nativeDevice.js';
import { browserDevice } from './browser/browserDevice.js';
import { createEmulatorServices } from './createEmulatorServices.js';
import { getEmulatorPorts } from './emulatorAddresses.js';

const isBrowser = Platform.OS === 'web';
const basePortParameter = isBrowser
  ? new URLSearchParams(window.location.search).get('emulatorBasePort')
  : null;

const services = createEmulatorServices({
  host: process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1',
  ports: getEmulatorPorts(Number(basePortParameter ?? process.env.EXPO_PUBLIC_EMULATOR_BASE_PORT)),
  device: isBrowser ? { ...nativeDevice, ...browserDevice } : nativeDevice,
});

registerRootComponent(() => <App services={services} />);
