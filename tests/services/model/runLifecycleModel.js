import alea from 'alea';
import { NETWORK_FAULTS } from './networkFaults.js';

const MAX_STEP_COUNT = 30;
const LATE_DELIVERY_PROBABILITY = 0.3;

/**
 * Has phones act on the state that each last read, until neither has an action left. A stored fact must have
 * been requested and must never change, and an acknowledged one must be stored. Returns what runModel does.
 */
export async function runLifecycleModel({ adapter, phones, seed }) {
  const getRandom = alea(seed);
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
  const [violations, steps, lateExchanges, requestedFactSets] = [[], [], [], []];
  let storedState = await adapter.getState(phones[0].services);
  const seenStates = phones.map(() => storedState);

  async function checkStoredState(acknowledgedFacts = {}) {
    const expectedEntries = [adapter.getFacts(storedState), acknowledgedFacts].flatMap(Object.entries);
    storedState = await adapter.getState(phones[0].services);
    const facts = adapter.getFacts(storedState);
    for (const [name, value] of expectedEntries) {
      if (facts[name] !== value) violations.push(`${name} is ${facts[name]}, expected ${value}`);
    }
    for (const [name, value] of Object.entries(facts)) {
      const wasRequested = requestedFactSets.some((requestedFacts) => requestedFacts[name] === value);
      if (!wasRequested) violations.push(`${name} is ${value}, which no phone requested`);
    }
  }

  async function runAction({ phoneIndex, endpoint, urlPattern, argument, facts }) {
    const { proxy, runMutation } = phones[phoneIndex];
    const applyFault = pickItem(NETWORK_FAULTS);
    requestedFactSets.push(facts);
    const resultPromise = runMutation(endpoint, argument);
    const exchange = await proxy.interceptRequest(urlPattern);
    const { error } = await applyFault({ proxy, exchange, resultPromise, lateExchanges });
    steps.push({
      phoneIndex,
      endpoint,
      facts,
      fault: applyFault.name,
      outcome: error ? error.code : 'saved',
    });
    await checkStoredState(error ? {} : facts);
    if (error?.code !== 'offline') seenStates[phoneIndex] = storedState;
  }

  async function deliverLateRequest() {
    steps.push({ description: 'late request', outcome: await lateExchanges.shift().repeatRequest() });
    await checkStoredState();
  }

  for (let stepNumber = 1; stepNumber <= MAX_STEP_COUNT; stepNumber += 1) {
    const actions = phones.flatMap((phone, phoneIndex) =>
      adapter
        .listActions(seenStates[phoneIndex], `Step ${stepNumber}`, phone)
        .map((action) => ({ ...action, phoneIndex })),
    );
    if (actions.length === 0) break;
    await runAction(pickItem(actions));
    if (lateExchanges.length > 0 && getRandom() < LATE_DELIVERY_PROBABILITY) await deliverLateRequest();
  }
  while (lateExchanges.length > 0) await deliverLateRequest();

  return { violations, steps, savedCount: steps.filter(({ outcome }) => outcome === 'saved').length };
}
