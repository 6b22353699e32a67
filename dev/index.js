import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App.js';
import { createEmulatorServices } from './createEmulatorServices.js';
import { getEmulatorPorts } from './emulatorAddresses.js';

const isBrowser = Platform.OS === 'web';
const basePortParameter = isBrowser
  ? new URLSearchParams(window.location.search).get('emulatorBasePort')
  : null;

// Each set of adapters imports modules that the other platform lacks.
const device = isBrowser
  ? require('./browser/browserDevice.js').browserDevice
  : require('../services/device/nativeDevice.js').nativeDevice;

const services = createEmulatorServices({
  host: process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1',
  ports: getEmulatorPorts(Number(basePortParameter ?? process.env.EXPO_PUBLIC_EMULATOR_BASE_PORT)),
  device,
  reportError: console.error,
});

registerRootComponent(() => <App services={services} />);
