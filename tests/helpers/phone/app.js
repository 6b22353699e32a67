import { render } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { App } from '../../../App.js';
import { createEmulatorServices } from '../../../dev/createEmulatorServices.js';
import { nativeDevice } from '../../../services/device/nativeDevice.js';
import { buildPriceList, buildProduct } from '../builders.js';
import { reportError } from '../reportedErrors.js';
import { TEST_PORTS } from '../testEnvironment.js';
import { seedCompanySettings, seedPriceLists, seedProducts, seedUser } from './backend.js';

let renderedApp = null;

function createServices(serviceOptions) {
  return createEmulatorServices({
    host: '127.0.0.1',
    ports: TEST_PORTS,
    device: nativeDevice,
    reportError,
    ...serviceOptions,
  });
}

/** Renders the app with whatever the phone's storage holds, and seeds nothing. */
export function launchApp(services = createServices()) {
  renderedApp = render(<App services={services} />);
}

export async function closeApp() {
  renderedApp?.unmount();
  renderedApp = null;
  await Promise.all(getApps().map(deleteApp));
}

export async function restartApp() {
  await closeApp();
  launchApp();
}

/**
 * Seeds a company, products, priceLists and a user who has those lists, then opens the app signed in.
 * serviceOptions go to createEmulatorServices.
 * Other options, such as role, override the user's fields. Returns the user.
 */
export async function renderApp({
  company,
  products = [buildProduct()],
  priceLists = [buildPriceList()],
  serviceOptions,
  ...userOverrides
} = {}) {
  const [user] = await Promise.all([
    seedUser({ priceListIds: priceLists.map(({ id }) => id), ...userOverrides }),
    seedCompanySettings(company),
    seedProducts(products),
    seedPriceLists(priceLists),
  ]);
  const services = createServices(serviceOptions);
  await services.account.signIn(user);
  launchApp(services);
  await renderedApp.findByRole('tab', { name: 'Catalogue' });
  return user;
}
