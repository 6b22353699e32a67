import { List, Text } from '../../../components/ui/index.js';
import { renderComponent, screen } from '../../helpers/components/index.js';

test('shows an unreadable record as one row without passing it to renderItem', async () => {
  const decks = [
    { id: 'deck-1', isUnreadable: true },
    { id: 'deck-2', title: 'Lobby' },
  ];

  renderComponent(<List items={decks} renderItem={({ title }) => <Text>{title.toUpperCase()}</Text>} />);

  expect(await screen.findByText('LOBBY')).toBeOnTheScreen();
  expect(screen.getByText('This record can’t be read')).toBeOnTheScreen();
});
