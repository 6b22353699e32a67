import { QueryBoundary, Text } from '../../../components/ui/index.js';
import { pressButton, renderComponent, screen } from '../../helpers/components/index.js';

const error = { userMessage: 'The server didn’t answer.' };

function renderQuery(query) {
  renderComponent(<QueryBoundary query={query}>{(name) => <Text>{name}</Text>}</QueryBoundary>);
}

test.each([
  ['the first request', { isFetching: true }],
  ['a retry', { isFetching: true, error }],
])('shows a spinner during %s', (description, query) => {
  renderQuery(query);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the error with a Retry button that calls refetch', async () => {
  const refetch = jest.fn();
  renderQuery({ error, refetch });

  await pressButton('Retry');

  expect(screen.getByText('The server didn’t answer.')).toBeOnTheScreen();
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps the data visible after a failed refresh', () => {
  renderQuery({ currentData: 'Statuario Gold', error });

  expect(screen.getByText('Statuario Gold')).toBeOnTheScreen();
});
