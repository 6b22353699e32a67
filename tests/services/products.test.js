import { storeProducts } from '../../dev/seed/storeProducts.js';
import { addProductImage } from '../functions/productRequests.js';
import { firestore, mediaStore, seedUser } from '../helpers/backend.js';
import { createImage } from '../helpers/images.js';
import { suspendSearchRefits } from '../helpers/searchIndex.js';
import { buildProduct, findDocument, openPhone } from '../helpers/services/index.js';

const PRODUCT_PATH = 'Product/product-1';

let admin;
let phone;
let product;

async function seedProduct(colors) {
  const images = await Promise.all(colors.map((color) => createImage({ color })));
  [product] = await storeProducts({ firestore, mediaStore }, [{ product: buildProduct(), images }]);
}

beforeEach(async () => {
  admin = await seedUser({ role: 'super_admin' });
  phone = await openPhone(admin);
});

describe('a save from a stale product', () => {
  const saveProduct = ({ runMutation }, values) =>
    runMutation('saveProduct', { id: product.id, record: product, values });

  beforeEach(async () => {
    await seedProduct([]);
    await saveProduct(await openPhone(admin), { active: false, boxCoverageM2: '1.08' }).unwrap();
  });

  test('keeps the withdrawal and the corrected coverage', async () => {
    await saveProduct(phone, { name: 'Oro', active: true, boxCoverageM2: '1.44' }).unwrap();

    expect(await findDocument(PRODUCT_PATH)).toMatchObject({
      name: 'Oro',
      active: false,
      boxCoverageM2: '1.08',
      version: 3,
    });
  });

  test('is a conflict when it changes the same field', async () => {
    const { error } = await saveProduct(phone, { boxCoverageM2: '2.16' });

    expect(error.conflict.fieldNames).toEqual(['boxCoverageM2']);
  });
});

describe('images', () => {
  const setFirstImage = (imageUrl) => phone.runMutation('setFirstProductImage', { product, imageUrl });

  beforeEach(async () => {
    await suspendSearchRefits();
    await seedProduct(['red', 'blue']);
  });

  test('reordering keeps the image that another admin added', async () => {
    const { imageUrls } = await addProductImage(product.id, await createImage({ color: 'green' }), admin);
    const [redUrl, blueUrl, greenUrl] = imageUrls;

    await setFirstImage(blueUrl).unwrap();

    expect((await findDocument(PRODUCT_PATH)).imageUrls).toEqual([blueUrl, redUrl, greenUrl]);
  });

  test('a late move does not undo a newer one', async () => {
    const [redUrl, blueUrl] = product.imageUrls;
    const resultPromise = setFirstImage(blueUrl);
    const lateExchange = await phone.proxy.interceptRequest(/setFirstProductImage/);
    lateExchange.refuseRequest();
    await resultPromise;
    await setFirstImage(redUrl).unwrap();

    expect(await lateExchange.repeatRequest()).toBe(409);
    expect((await findDocument(PRODUCT_PATH)).imageUrls).toEqual([redUrl, blueUrl]);
  });
});
