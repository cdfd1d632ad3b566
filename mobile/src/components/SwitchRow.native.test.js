import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppearanceContext } from '../context/contexts.js';
import { PALETTES } from '../theme/index.js';
import SwitchRow from './SwitchRow.js';

test('exposes its state as a switch and calls onChange with the opposite value when pressed', () => {
  const onChange = jest.fn();
  render(
    <AppearanceContext value={{ palette: PALETTES.dark, textScale: 1 }}>
      <SwitchRow label="Meals" value onChange={onChange} />
    </AppearanceContext>,
  );
  fireEvent.press(screen.getByRole('switch', { name: 'Meals', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});
