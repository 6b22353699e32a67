import { CheckboxRow, ChipTabs, SegmentedControl, Stepper } from '../../../components/ui/index.js';
import {
  pressButton,
  pressElement,
  pressTab,
  renderComponent,
  screen,
} from '../../helpers/components/index.js';

const STATUS_LABELS = { draft: 'Draft', sent: 'Sent' };

const onChange = jest.fn();

describe.each(Object.entries({ ChipTabs, SegmentedControl }))('%s', (componentName, Tabs) => {
  test('marks only the tab of value as selected', () => {
    renderComponent(<Tabs labelsByValue={STATUS_LABELS} value="sent" onChange={onChange} />);

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Sent');
  });

  test('passes the value of the pressed tab to onChange', async () => {
    renderComponent(<Tabs labelsByValue={STATUS_LABELS} value="sent" onChange={onChange} />);

    await pressTab('Draft');

    expect(onChange).toHaveBeenCalledWith('draft');
  });
});

test('ChipTabs shows a count only when it is not zero', () => {
  renderComponent(
    <ChipTabs labelsByValue={STATUS_LABELS} countsByValue={{ draft: 3, sent: 0 }} value="draft" />,
  );

  expect(screen.getByRole('tab', { name: 'Draft 3' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Sent' })).toBeOnTheScreen();
});

test.each([
  [false, true],
  [true, false],
])('CheckboxRow with isChecked %s passes %s to onChange', async (isChecked, expectedValue) => {
  renderComponent(<CheckboxRow title="Retail" isChecked={isChecked} onChange={onChange} />);

  await pressElement('checkbox', /Retail/);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

describe('Stepper', () => {
  test.each([
    ['Increase doors', 3],
    ['Decrease doors', 1],
  ])('%s changes a count of 2 to %i', async (buttonName, expectedCount) => {
    renderComponent(<Stepper label="doors" count={2} onChange={onChange} />);

    await pressButton(buttonName);

    expect(onChange).toHaveBeenCalledWith(expectedCount);
  });

  test('disables the decrement at a count of 1', () => {
    renderComponent(<Stepper label="doors" count={1} onChange={onChange} />);

    expect(screen.getByRole('button', { name: 'Decrease doors' })).toBeDisabled();
  });
});
