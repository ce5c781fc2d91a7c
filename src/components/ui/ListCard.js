import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { ListCardContext } from './ListCardContext';

export function ListCard({ children, ...cardProps }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card isPadded={false} {...cardProps}>
      <ListCardContext value>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
      </ListCardContext>
    </Card>
  );
}
