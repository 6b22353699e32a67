import * as formatting from '../../domain/common/formatting.js';
import {
  buildQuote,
  buildQuoteLine,
  openDraft,
  pressButton,
  pressTab,
  renderApp,
  screen,
  seedDocuments,
  submitLine,
} from '../helpers/phone/index.js';
import { takeReportedErrors } from '../helpers/reportedErrors.js';

test('editing one line of a 100-line quote renders only that row', async () => {
  const lines = Array.from({ length: 100 }, (_, index) =>
    buildQuoteLine({ id: `line-${index}`, areaM2: String(index + 1) }),
  );
  await openDraft({ quote: { lines } });
  await screen.findAllByText('Statuario Gold');
  // Each render of a row formats its area once.
  const formatArea = jest.spyOn(formatting, 'formatArea');

  await pressButton('50 m² + 10%');
  await submitLine({ Area: '500' });

  await screen.findByText('500 m² + 10%');
  expect(formatArea.mock.calls).toEqual([['500', 'm2', 'en-IN']]);
});

test('a render error is reported, and shows a recovery screen that restarts the app', async () => {
  // React reports the caught error on the console.
  console.error.mockImplementationOnce(() => {});
  await Promise.all([seedDocuments('Quote', [buildQuote()]), renderApp()]);
  jest.spyOn(formatting, 'formatRelativeDay').mockImplementation(() => {
    throw new TypeError('Injected failure');
  });
  await pressTab('Quotes');

  await pressButton('Restart Tilecase');

  expect(await screen.findByText('Statuario Gold')).toBeOnTheScreen();
  expect(takeReportedErrors()).toMatchObject([{ name: 'TypeError' }]);
});
