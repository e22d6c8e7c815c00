import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { ThemeProvider } from '../theme/ThemeProvider';
import { TouchTarget } from './TouchTarget';

it('ignores the second tap of a double tap that lands on another control', async () => {
  jest.useFakeTimers();
  const onPress = jest.fn();
  const targets = ['Yes', 'Stop watching'].map((label) => (
    <TouchTarget key={label} label={label} onPress={() => onPress(label)}>
      {null}
    </TouchTarget>
  ));
  await renderAsync(<ThemeProvider>{targets}</ThemeProvider>);

  screen.getAllByRole('button').forEach((button) => fireEvent.press(button));

  expect(onPress.mock.calls).toEqual([['Yes']]);
});
