import { createAccountService } from './accountService.js';
import { createBackend } from './backend.js';
import { createCatalogueService } from './catalogueService.js';
import { createConnectionService } from './connectionService.js';
import { createLeadService } from './leadService.js';
import { createMediaStore } from './mediaStore.js';
import { createOrderService } from './orderService.js';
import { preferenceService } from './preferenceService.js';
import { createQuoteService } from './quoteService.js';
import { createUserService } from './userService.js';

/** device holds the adapters of device/nativeDevice.js, or stand-ins with the same shape. */
export function createServices({ firebase, functionsOrigin, device, timeouts }) {
  const backend = createBackend({ ...firebase, timeouts });

  return {
    device,
    account: createAccountService(backend),
    catalogue: createCatalogueService(backend),
    connection: createConnectionService(backend),
    leads: createLeadService(backend),
    mediaStore: createMediaStore(backend, { functionsOrigin, files: device.files }),
    orders: createOrderService(backend),
    preferences: preferenceService,
    quotes: createQuoteService(backend),
    users: createUserService(backend),
  };
}
