// Each function takes the call's request, which the proxy has intercepted, and resolves with the call's result.
// lateExchanges collects the requests that reach the backend at a later step.

async function deliverRequest({ exchange, resultPromise }) {
  await exchange.deliverResponse();
  return resultPromise;
}

function loseRequest({ exchange, resultPromise }) {
  exchange.refuseRequest();
  return resultPromise;
}

async function loseResponse({ exchange, resultPromise }) {
  await exchange.dropResponse();
  return resultPromise;
}

async function loseResponseInOutage(call) {
  call.proxy.setReachable(false);
  const result = await loseResponse(call);
  call.proxy.setReachable(true);
  return result;
}

function delayRequest(call) {
  call.lateExchanges.push(call.exchange);
  return loseRequest(call);
}

async function repeatRequestAtOnce(call) {
  await call.exchange.repeatRequest();
  return deliverRequest(call);
}

function repeatRequestLater(call) {
  call.lateExchanges.push(call.exchange);
  return deliverRequest(call);
}

export const NETWORK_FAULTS = [
  deliverRequest,
  loseRequest,
  loseResponse,
  loseResponseInOutage,
  delayRequest,
  repeatRequestAtOnce,
  repeatRequestLater,
];
