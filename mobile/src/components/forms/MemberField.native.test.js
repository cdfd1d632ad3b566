import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AppearanceContext } from '../../context/contexts.js';
import { i18n, initializeTranslations } from '../../i18n/index.js';
import { PALETTES } from '../../theme/index.js';
import MemberField from './MemberField.js';

test('collapses 30 members to the first five and the selected one until it is expanded', () => {
  initializeTranslations({ languageTag: 'en-GB' });
  const members = Array.from({ length: 30 }, (_, index) => ({ userId: `user${index}`, displayName: `Name ${index}` }));
  render(
    <I18nextProvider i18n={i18n}>
      <AppearanceContext value={{ palette: PALETTES.dark, textScale: 1 }}>
        <MemberField label="Who" members={members} value="user20" onChange={jest.fn()} />
      </AppearanceContext>
    </I18nextProvider>,
  );
  expect(screen.getAllByRole('radio')).toHaveLength(6);
  expect(screen.getByRole('radio', { name: 'Name 20' })).toBeChecked();
  fireEvent.press(screen.getByRole('button', { name: /Show all 30/ }));
  expect(screen.getAllByRole('radio')).toHaveLength(30);
});
