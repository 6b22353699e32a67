import { buildFileName } from '../../domain/media/fileNames.js';

test.each([
  ['Q-1 M/s "Shah": Sons & Co.', 'Q-1 M s Shah Sons & Co.pdf'],
  ['Q-1 श्री कृष्णा', 'Q-1 श्री कृष्णा.pdf'],
  ['../Q-1\nA\u202EB', 'Q-1 A B.pdf'],
  ['கு'.repeat(100), `${'கு'.repeat(25)}.pdf`],
])('names the title %j as %j', (title, expected) => {
  expect(buildFileName(title, 'pdf')).toBe(expected);
});
