import { usePalette } from '../../hooks/useAppearance.js';
import ChipField from './ChipField.js';

/** A ChipField whose values are the user ids of `members`, after any leadingOptions such as "Everyone". */
export default function MemberField({ members, leadingOptions = [], ...fieldProps }) {
  const palette = usePalette();
  const memberOptions = members.map(({ userId, displayName, color }) => ({
    value: userId,
    label: displayName,
    dotColor: palette.members[color],
  }));
  return <ChipField options={[...leadingOptions, ...memberOptions]} {...fieldProps} />;
}
