import { createAccountService } from './accountService.js';
import { createActivityService } from './activityService.js';
import { createAdminService } from './adminService.js';
import { createAttachmentService } from './attachmentService.js';
import { createBackend } from './backend.js';
import { createCatalogueService } from './catalogueService.js';
import { createCompanyService } from './companyService.js';
import { createDashboardService } from './dashboardService.js';
import { createDeckService } from './deckService.js';
import { createExportService } from './exportService.js';
import { createLeadImportService } from './leadImportService.js';
import { createLeadService } from './leadService.js';
import { createMediaStore } from './mediaStore.js';
import { createOrderService } from './orderService.js';
import { createPreferenceService } from './preferenceService.js';
import { createQuoteService } from './quoteService.js';
import { createRoomService } from './roomService.js';
import { createTaskService } from './taskService.js';
import { createUserService } from './userService.js';

/**
 * device holds the adapters of device/nativeDevice.js, or stand-ins with the same shape.
 * reportError(error) receives each exception that the app does not expect.
 */
export function createServices({ firebase, functionsOrigin, device, reportError, timeouts }) {
  const backend = createBackend({ ...firebase, timeouts });
  const mediaStore = createMediaStore(backend, { functionsOrigin, files: device.files });
  const attachments = createAttachmentService(backend, { mediaStore, images: device.images });
  const tasks = createTaskService(backend);

  return {
    device,
    reportError,
    account: createAccountService(backend),
    activities: createActivityService(backend, attachments),
    admin: createAdminService(backend, device),
    attachments,
    catalogue: createCatalogueService(backend),
    company: createCompanyService(backend, device),
    connection: { isBackendReachable: backend.isBackendReachable },
    dashboard: createDashboardService(backend),
    decks: createDeckService(backend),
    exports: createExportService(backend),
    leadImports: createLeadImportService(backend, device),
    leads: createLeadService(backend, tasks),
    mediaStore,
    orders: createOrderService(backend),
    preferences: createPreferenceService(device.storage),
    quotes: createQuoteService(backend),
    rooms: createRoomService(backend),
    tasks,
    users: createUserService(backend),
  };
}
