import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListCard } from './Card';

const ADDED_ROW_COUNT = 30;

interface ExpandableListCardProps<Item> {
  items: Item[];
  initialRowCount?: number;
  /** Returns a row with its `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** A list inside a scrolling screen, which renders further rows on demand. */
export function ExpandableListCard<Item>(props: ExpandableListCardProps<Item>) {
  const { items, initialRowCount = ADDED_ROW_COUNT, renderItem } = props;
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);

  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </ListCard>
  );
}
