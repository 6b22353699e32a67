import { Query } from 'firebase-admin/firestore';
import { exportLeads } from '../../functions/exports/exportLeads.js';
import { exportOrders } from '../../functions/exports/exportOrders.js';
import { exportQuotes } from '../../functions/exports/exportQuotes.js';
import { getYearFigures } from '../../functions/figures/getSalesFigures.js';
import { rebuildSalesFigures } from '../../functions/figures/rebuildSalesFigures.js';
import { sendQuote } from '../../functions/quotes/sendQuote.js';
import { SearchIndexCache } from '../../functions/search/SearchIndexCache.js';
import { createUser } from '../../functions/users/createUser.js';
import { updateUser } from '../../functions/users/updateUser.js';
import { auth, firestore, mediaStore, seedDocuments, seedQuote, seedUser } from '../helpers/backend.js';
import { buildOrder, buildProduct, buildUser } from '../helpers/builders.js';
import { createImage } from '../helpers/images.js';
import { findExemptFields, getCompositeIndex, SERVER_INDEXES } from '../helpers/queryIndexes.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';
import { seedIndexedProducts } from '../helpers/searchIndex.js';

// The Node projects cannot load the workbook library, and only the queries matter here.
jest.mock('../../functions/exports/renderWorkbook.js', () => ({ renderWorkbook: () => Buffer.alloc(1) }));

const context = { auth, firestore, mediaStore };

/** Runs each server operation that filters or sorts, and returns the StructuredQuery of each query. */
async function captureQueries() {
  const serializeSpy = jest.spyOn(Query.prototype, 'toProto');
  await createUser(context, buildUser({ id: 'user-2', role: 'super_admin', priceListIds: [] }));
  await updateUser(context, { id: 'user-2', expectedVersion: 1, changes: { active: false } });
  await sendQuote({ ...context, caller: buildUser() }, { quoteId: 'quote-1', expectedVersion: 1 });
  for (const exportRecords of [exportLeads, exportOrders, exportQuotes]) {
    const period = { startDate: '2020-01-01', endDate: '2099-01-01' };
    await exportRecords({ ...context, caller: buildUser() }, { ownerId: null, period });
  }
  await rebuildSalesFigures(context);
  await getYearFigures(context, { fy: '2026-27', instant: new Date() });
  await seedIndexedProducts([{ product: buildProduct(), images: [await createImage()] }]);
  await new SearchIndexCache().findActiveIndex(context);
  const queries = serializeSpy.mock.results.map(({ value }) => value.structuredQuery);
  serializeSpy.mockRestore();
  return queries;
}

let queries;

beforeAll(async () => {
  await seedQuotePrerequisites();
  await seedQuote();
  await seedDocuments('Order', [buildOrder()]);
  await seedUser({ id: 'admin-1', role: 'super_admin' });
  queries = await captureQueries();
});

test('captures a query of each collection that the server filters', () => {
  expect(queries.map(({ from }) => from[0].collectionId)).toEqual(
    expect.arrayContaining([
      'CatalogueShard',
      'Order',
      'Quote',
      'SalesFigures',
      'SearchChunk',
      'SearchDescriptor',
      'User',
    ]),
  );
});

test("the server's queries need exactly SERVER_INDEXES", () => {
  expect(new Set(queries.map(getCompositeIndex).filter(Boolean))).toEqual(new Set(SERVER_INDEXES));
});

test("no query of the server's uses a field that is exempt from indexing", () => {
  expect(queries.flatMap(findExemptFields)).toEqual([]);
});
