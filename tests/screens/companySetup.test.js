import { countPdfImages, extractPdfText } from '../helpers/pdfText.js';
import {
  addLine,
  chooseOption,
  confirmPasswordReset,
  createImage,
  fillFields,
  findSharedFile,
  launchApp,
  pickCsvFile,
  pickPhoto,
  pressButton,
  pressTab,
  saveQuote,
  screen,
  seedUser,
  signOut,
  submitCredentials,
  waitForSearchRefit,
} from '../helpers/phone/index.js';

const EXECUTIVE_CREDENTIALS = { email: 'ravi@example.com', password: 'chosen-by-ravi' };

async function saveCompany() {
  await pressButton('Set it up');
  await fillFields({
    'Company name': 'Kaveri Ceramics',
    Address: '7 Kiln Road, Morbi',
    Regions: 'West\nSouth',
  });
  await pressButton(/^Country: /);
  await fillFields({ Search: 'India' });
  await pressButton('India');
  await pressButton('Save company');
  await screen.findByText('Company saved');
}

async function createPriceList() {
  await pressButton('Create a price list');
  await pressButton('New price list');
  await fillFields({ Name: 'Retail', Currency: 'inr' });
  await pressButton('Save price list');
  await screen.findByRole('button', { name: 'Retail' });
  await pressButton('Back');
}

async function importProducts() {
  await pressButton('Import your range');
  await pickCsvFile([
    'Code,Name,Brand,Finish,Colour,Size,Pieces per box,Box coverage,Price',
    'KH-21,Kota Blue,Kaveri,Matt,Blue,600x1200,2,1.44,1234.50',
  ]);
  await pressButton('Import 1 row');
  await screen.findByText('1 row imported');
}

async function addProductImage() {
  await pressButton('Products');
  await pressButton('Kota Blue');
  await pickPhoto({ bytes: await createImage() }, 'Add images');
  await screen.findByRole('button', { name: 'Image 1' });
  await pressButton('Back');
  await screen.findByRole('button', { name: 'New product' });
  await pressButton('Back');
}

async function createExecutive() {
  await pressButton('Users');
  await pressButton('New user');
  await fillFields({ Name: 'Ravi Nair', Email: EXECUTIVE_CREDENTIALS.email });
  await chooseOption('Region', 'South');
  await pressButton('Create and send email');
  await screen.findByText('A set-password email went to ravi@example.com');
}

async function exportQuote() {
  await pressTab('Quotes');
  await pressButton('New quote');
  await pressButton('Choose a client');
  await pressButton('New client');
  await fillFields({ Name: 'Meera Iyer', Phone: '090000 00001' });
  await pressButton('Add client');
  await addLine('Kota Blue', { Area: '20' });
  await saveQuote();
  await pressButton('Generate PDF');
  return findSharedFile();
}

afterEach(() => waitForSearchRefit());

test('a company set up from an empty database exports a quote with its letterhead, price and image', async () => {
  const firstAdmin = await seedUser({ role: 'super_admin', region: '', priceListIds: [] });
  launchApp();
  await submitCredentials(firstAdmin);
  await createPriceList();
  await importProducts();
  // The import replaces the checklist, so the letterhead notice opens the company form.
  await saveCompany();
  await pressTab('More');
  await pressButton('Admin');
  await addProductImage();
  await createExecutive();
  await pressButton('Back');
  await screen.findByRole('heading', { name: 'Admin' });
  await pressButton('Back');
  await signOut();

  await confirmPasswordReset(EXECUTIVE_CREDENTIALS.email, EXECUTIVE_CREDENTIALS.password);
  await submitCredentials(EXECUTIVE_CREDENTIALS);
  const { bytes } = await exportQuote();

  expect(extractPdfText(bytes)).toMatch(
    /Kaveri Ceramics.*7 Kiln Road, Morbi.*Kota Blue.*1,234\.50.*19,752\.00/,
  );
  expect(countPdfImages(bytes)).toBe(1);
});
