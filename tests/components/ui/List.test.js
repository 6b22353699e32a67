import { useState } from 'react';
import { Button, List, Text } from '../../../components/ui/index.js';
import { pressButton, renderComponent, screen } from '../../helpers/components/index.js';

test('shows an unreadable record as one row without passing it to renderItem', async () => {
  const decks = [
    { id: 'deck-1', isUnreadable: true },
    { id: 'deck-2', title: 'Lobby' },
  ];

  renderComponent(<List items={decks} renderItem={({ title }) => <Text>{title.toUpperCase()}</Text>} />);

  expect(await screen.findByText('LOBBY')).toBeOnTheScreen();
  expect(screen.getByText('This record can’t be read')).toBeOnTheScreen();
});

test('ignores a layout event of a row that has been removed', async () => {
  function ShrinkingList() {
    const [items, setItems] = useState([{ id: 'first' }, { id: 'second' }]);
    return (
      <List
        items={items}
        renderItem={(item) => <Button label={item.id} onPress={() => setItems([item])} />}
      />
    );
  }
  renderComponent(<ShrinkingList />);
  await screen.findByText('second');
  const { onLayout } = screen.UNSAFE_root.find(({ props }) => props.index === 1 && props.onLayout).children[0]
    .props;

  await pressButton('first');

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 52 } } })).not.toThrow();
});
