import { matchFileNames } from '../../domain/catalogue/imageFileMatching.js';

const PRODUCTS = ['KH-21', 'KH-212', 'KH-21-M', 'AU-1001'].map((code) => ({ code }));

test.each([
  ['KH-21.jpg', 'KH-21'],
  ['kh21.JPG', 'KH-21'],
  ['Lobby_kh_21_front.png', 'KH-21'],
  ['KH-21 (2).jpg', 'KH-21'],
  ['KH-212.jpg', 'KH-212'],
  ['KH-21-M.jpg', 'KH-21-M'],
])('matches %s to code %s', (fileName, code) => {
  expect(matchFileNames([fileName], PRODUCTS)).toEqual([{ code }]);
});

test.each(['Showroom.jpg', 'KH-2.jpg', 'AU-10011.jpg', 'KH-21 with AU-1001.jpg', '.jpg'])(
  'matches %s to no product',
  (fileName) => {
    expect(matchFileNames([fileName], PRODUCTS)).toEqual([null]);
  },
);

describe('with numeric codes', () => {
  const products = [
    '2041',
    '2027',
    '01',
    '2',
    '15',
    '101530',
    '20270105',
    'WA-0012',
    'MV-6012-01',
    '201204',
  ].map((code) => ({ code }));

  test.each([
    'IMG_2041.jpg',
    'IMG_E2041 (2).JPG',
    'DSC_2041.jpg',
    '_DSC2041.jpg',
    'WhatsApp Image 2027-01-05.jpeg',
    'WhatsApp Image 2027-01-05 at 10.15.30 (2).jpeg',
    'IMG-20270105-WA0012.jpg',
    '20270105_101530.jpg',
    'PXL_20270105_101530123.jpg',
    'Screenshot_2027-01-05-10-15-30.png',
    'Photo 2027-01-05 10-15-30.jpg',
    'Scan 05-01-2027 10.15.jpg',
    'Adobe Scan 15 Jan 2027.jpg',
    'image 2.png',
  ])('matches %s to no product', (fileName) => {
    expect(matchFileNames([fileName], products)).toEqual([null]);
  });

  test.each([
    ['2041.jpg', '2041'],
    ['2027 (2).jpg', '2027'],
    ['201204.jpg', '201204'],
    ['Marble 2027.jpg', '2027'],
    ['2041 2027-01-05.jpg', '2041'],
    ['IMG_2041 MV-6012-01.jpg', 'MV-6012-01'],
  ])('matches %s to code %s', (fileName, code) => {
    expect(matchFileNames([fileName], products)).toEqual([{ code }]);
  });
});
