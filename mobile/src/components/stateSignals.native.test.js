import { render } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AppearanceContext } from '../context/contexts.js';
import { PALETTES } from '../theme/index.js';
import CheckMark from './CheckMark.js';
import Chip from './forms/Chip.js';
import FieldFrame from './forms/FieldFrame.js';
import Notice from './Notice.js';
import SwitchRow from './SwitchRow.js';

function removeColors(node) {
  if (typeof node === 'string') return node;
  const style = Object.entries(StyleSheet.flatten(node.props.style) ?? {}).filter(([name]) => !/color/i.test(name));
  return { style: Object.fromEntries(style), children: node.children?.map(removeColors) };
}

function renderWithoutColors(element) {
  const appearance = { palette: PALETTES.dark, textScale: 1 };
  return removeColors(render(<AppearanceContext value={appearance}>{element}</AppearanceContext>).toJSON());
}

test.each([
  ['a radio chip', (isSet) => <Chip role="radio" label="Week" isSelected={isSet} />],
  ['a checkbox chip', (isSet) => <Chip role="checkbox" label="Zoe" isSelected={isSet} />],
  ['a check mark', (isSet) => <CheckMark isChecked={isSet} />],
  ['a switch', (isSet) => <SwitchRow label="Meals" value={isSet} />],
  ['a field', (isSet) => <FieldFrame label="Name" errorMessage={isSet ? 'Too long' : undefined} />],
  ['a notice', (isSet) => <Notice message="Text" tone={isSet ? 'error' : 'success'} />],
])('shows the state of %s by more than color', (_name, createElement) => {
  expect(renderWithoutColors(createElement(true))).not.toEqual(renderWithoutColors(createElement(false)));
});
