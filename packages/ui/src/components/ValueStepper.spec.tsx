import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { ThemeProvider } from '../theme/ThemeProvider';
import { ValueStepper } from './ValueStepper';

async function renderStepper(value: number) {
  const onChange = jest.fn();
  await renderAsync(
    <ValueStepper
      label="Speech rate"
      value={value}
      range={{ min: 0.5, max: 2, step: 0.1 }}
      valueText={`${value}×`}
      spokenValue={`${value} times`}
      onChange={onChange}
    />,
    { wrapper: ThemeProvider },
  );
  return onChange;
}

function performAction(actionName: string) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

function getHiddenButton(label: string) {
  return screen.getByLabelText(label, { includeHiddenElements: true });
}

it('speaks its value in whole words', async () => {
  await renderStepper(1.2);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '1.2 times' });
});

it('hides its two buttons from screen readers', async () => {
  await renderStepper(1);

  expect(screen.queryAllByRole('button')).toEqual([]);
});

it.each([
  ['increment', 1.2],
  ['decrement', 1],
])('takes one exact step on %s', async (actionName, expected) => {
  const onChange = await renderStepper(1.1);

  performAction(actionName);

  expect(onChange.mock.calls).toEqual([[expected]]);
});

it('does not step past its maximum', async () => {
  const onChange = await renderStepper(2);

  performAction('increment');

  expect(onChange).not.toHaveBeenCalled();
});

it('disables the minus button at its minimum', async () => {
  await renderStepper(0.5);

  expect(getHiddenButton('Decrease speech rate')).toBeDisabled();
});

it('accepts presses in quick succession', async () => {
  const onChange = await renderStepper(1);

  fireEvent.press(getHiddenButton('Increase speech rate'));
  fireEvent.press(getHiddenButton('Increase speech rate'));

  expect(onChange).toHaveBeenCalledTimes(2);
});
