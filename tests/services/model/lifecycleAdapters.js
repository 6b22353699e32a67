// Records that move through states. getFacts returns what has happened so far; a fact never changes once set.
// listActions returns what a phone that last read `state` can do, and the facts that each action establishes.
import {
  COMMIT_URL_PATTERN,
  findDocument,
  listDocuments,
  mediaStore,
  seedQuote,
} from '../../helpers/services/index.js';

function buildAction(endpoint, urlPattern, argument, facts) {
  return { endpoint, urlPattern, argument, facts };
}

function listQuoteActions({ quote, order }, text) {
  const draft = { ...quote, siteName: text };
  const approval = buildAction(
    'changeQuoteStatus',
    COMMIT_URL_PATTERN,
    { quote, status: 'approved' },
    { decision: 'approved' },
  );
  const rejection = { quote, status: 'rejected', rejectionReason: text };
  const actionsByStatus = {
    draft: [
      buildAction('saveDraft', COMMIT_URL_PATTERN, { draft, savedQuote: quote }, {}),
      buildAction('sendQuote', /sendQuote/, quote, { sentSiteName: quote.siteName }),
    ],
    // Approval is more likely, so that most sequences reach an order.
    sent: [
      approval,
      approval,
      approval,
      buildAction('changeQuoteStatus', COMMIT_URL_PATTERN, rejection, { decision: text }),
    ],
    approved: [buildAction('convertQuote', /convertQuote/, { quote }, { orderCount: 1 })],
    confirmed: [
      buildAction('cancelOrder', /cancelOrder/, { order, reason: text }, { cancellationReason: text }),
    ],
  };
  return actionsByStatus[(order ?? quote).status] ?? [];
}

function listAttachmentActions({ attachment, tombstone }, text, { device }) {
  if (tombstone) return [];
  if (attachment) {
    return [buildAction('removeAttachment', COMMIT_URL_PATTERN, attachment, { isRemoved: true })];
  }
  const upload = {
    id: 'attachment-1',
    parent: { leadId: 'lead-1', parentType: 'lead', parentId: 'lead-1' },
    pickedFile: {
      uri: device.files.writeFile(Buffer.from('%PDF-1.7\n')),
      fileName: 'Plan.pdf',
      mimeType: 'application/pdf',
    },
    signal: new AbortController().signal,
    onProgress: () => {},
  };
  return [buildAction('uploadAttachment', /serveMedia/, upload, { isUploaded: true })];
}

export const LIFECYCLE_ADAPTERS = {
  'Quote status and Order': {
    seedRecord: () => seedQuote({ number: 'Q-2627-0001' }),
    async getState({ quotes, orders }) {
      const quote = await quotes.getQuote({ quoteId: 'quote-1', ownerId: 'user-1' });
      const order = quote.orderId && (await orders.getOrder(quote.orderId));
      return { quote, order, orderCount: (await listDocuments('Order')).length };
    },
    getFacts: ({ quote, order, orderCount }) => ({
      ...(quote.status !== 'draft' && { sentSiteName: quote.siteName }),
      ...(['approved', 'ordered'].includes(quote.status) && { decision: 'approved' }),
      ...(quote.status === 'rejected' && { decision: quote.rejectionReason }),
      ...(orderCount > 0 && { orderCount }),
      ...(order?.status === 'cancelled' && { cancellationReason: order.cancellationReason }),
    }),
    listActions: listQuoteActions,
  },
  Attachment: {
    seedRecord: async () => {},
    async getState() {
      const [attachment] = await listDocuments('Attachment');
      const hasFile = Boolean(attachment && (await mediaStore.get(attachment.url)));
      return { attachment, hasFile, tombstone: await findDocument('Deletion/Attachment_attachment-1') };
    },
    getFacts: ({ attachment, hasFile, tombstone }) => ({
      ...((hasFile || tombstone) && { isUploaded: true }),
      ...(tombstone && !attachment && { isRemoved: true }),
    }),
    listActions: listAttachmentActions,
  },
};
