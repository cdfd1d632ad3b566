import { useCloseSheet } from '../../hooks/useOverlays.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import Sheet from './Sheet.js';

/** A menu. Each action is `{ id?, label, description?, iconName, tone?, isDestructive?, onPress }`. */
export default function ActionSheet({ title, actions, children }) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title}>
      <RowGroup>
        {actions.map(({ id, label, description, iconName, tone, isDestructive, onPress }) => (
          <ListRow
            key={id ?? label}
            title={label}
            subtitle={description}
            iconName={iconName}
            iconTone={isDestructive ? 'error' : tone}
            titleTone={isDestructive ? 'error' : 'text'}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </RowGroup>
      {children}
    </Sheet>
  );
}
