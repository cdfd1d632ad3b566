import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../hooks/useAppearance.js';
import Chip from './Chip.js';
import ChipField from './ChipField.js';

const MAX_UNCOLLAPSED_COUNT = 8;
const COLLAPSED_COUNT = 5;

/**
 * A ChipField whose values are the user ids of `members`, after any leadingOptions such as "Everyone". A wrapping
 * field with more than MAX_UNCOLLAPSED_COUNT members starts collapsed to the first few and the selected ones.
 */
export default function MemberField({ members, leadingOptions = [], ...fieldProps }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const [initialValue] = useState(fieldProps.value);
  const isCollapsed = !isExpanded && !fieldProps.isScrollable && members.length > MAX_UNCOLLAPSED_COUNT;
  const pinnedIds = [initialValue, fieldProps.value].flat();
  const memberOptions = members
    .filter(({ userId }, index) => !isCollapsed || index < COLLAPSED_COUNT || pinnedIds.includes(userId))
    .map(({ userId, displayName, color }) => ({ value: userId, label: displayName, dotColor: palette.members[color] }));
  return (
    <ChipField options={[...leadingOptions, ...memberOptions]} {...fieldProps}>
      {isCollapsed && (
        <Chip
          iconName="chevron-down"
          label={t('spaces.showAllMembers', { count: members.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipField>
  );
}
