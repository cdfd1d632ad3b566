import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import RowGroup from '../../components/RowGroup.js';

const PAGE_SIZE = 30;

/** A RowGroup that renders the first initialCount of `items`, and more on request. */
export default function ExpandableRowGroup({ items, initialCount, renderItem, ...groupProps }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(initialCount);
  const nextCount = Math.min(PAGE_SIZE, items.length - shownCount);
  return (
    <RowGroup role="group" {...groupProps}>
      {items.slice(0, shownCount).map(renderItem)}
      {nextCount > 0 && (
        <Button
          variant="text"
          label={t('calendar.showMore', { count: nextCount })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
