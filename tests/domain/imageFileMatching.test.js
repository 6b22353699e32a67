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
