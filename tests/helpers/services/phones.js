// A phone is the app without its screens: the real services and store, behind a fault proxy of its own.
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { deleteApp, getApp } from 'firebase/app';
import { createEmulatorServices } from '../../../dev/createEmulatorServices.js';
import { api } from '../../../store/api.js';
import { createStore, startSubscriptions } from '../../../store/createStore.js';
import { startFaultProxy } from '../faultProxy.js';
import { reportError } from '../reportedErrors.js';
import { createNodeDevice } from './nodeDevice.js';

const closeFunctions = [];

/** Each store/<subject>Api.js injects its endpoints into api when it loads. */
function loadEndpoints() {
  const fileNames = readdirSync('store').filter((fileName) => fileName.endsWith('Api.js'));
  return Promise.all(fileNames.map((fileName) => import(`../../../store/${fileName}`)));
}

/**
 * Signs in as user, a result of seedUser. runQuery and runMutation take an endpoint's name and argument.
 * Their promise resolves to { data } or { error } and never rejects; its unwrap() does.
 */
export async function openPhone(user) {
  const [proxy] = await Promise.all([startFaultProxy(), loadEndpoints()]);
  const appName = randomUUID();
  const device = createNodeDevice();
  const { serviceOptions } = proxy.appOptions;
  const services = createEmulatorServices({
    host: '127.0.0.1',
    appName,
    device,
    reportError,
    ...serviceOptions,
  });
  await services.account.signIn(user);
  const store = createStore(services);
  const unsubscribe = store.dispatch(startSubscriptions());

  closeFunctions.push(async () => {
    unsubscribe();
    // Signing out aborts the calls that are still pending.
    await services.account.signOut();
    await proxy.closeServers();
    await deleteApp(getApp(appName));
  });

  const initiateEndpoint = (name, argument, options) =>
    store.dispatch(api.endpoints[name].initiate(argument, options));

  return {
    device,
    proxy,
    services,
    store,
    runMutation: (name, argument) => initiateEndpoint(name, argument),
    /** Reads from the backend, and stays subscribed as an open screen does. */
    runQuery: (name, argument) => initiateEndpoint(name, argument, { forceRefetch: true }),
    /** Returns the data that a subscribed screen shows once the running queries have finished. */
    async getCachedData(name, argument) {
      await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
      return api.endpoints[name].select(argument)(store.getState()).data;
    },
    /** Lets a pending call's request commit, and makes the backend unreachable until the call has failed. */
    async dropResponseInOutage(urlPattern, callPromise) {
      const exchange = await proxy.interceptRequest(urlPattern);
      proxy.setReachable(false);
      const [result] = await Promise.all([callPromise, exchange.dropResponse()]);
      proxy.setReachable(true);
      return result;
    },
    setAirplaneMode(isEnabled) {
      proxy.setReachable(!isEnabled);
      device.network.emitChange(!isEnabled);
    },
  };
}

export async function closePhones() {
  await Promise.all(closeFunctions.splice(0).map((closePhone) => closePhone()));
}
