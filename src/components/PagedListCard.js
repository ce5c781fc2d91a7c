import { useState } from 'react';
import { Button, ListCard } from './ui';

const PAGE_SIZE = 20;

/** A ListCard for a list of any length in a sheet, which cannot virtualize its rows. */
export function PagedListCard({ items, renderRow, leadingRows }) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListCard>
        {leadingRows}
        {items.slice(0, shownCount).map(renderRow)}
      </ListCard>
      {items.length > shownCount ? (
        <Button
          variant="secondary"
          label="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      ) : null}
    </>
  );
}
