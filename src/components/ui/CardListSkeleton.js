import { radii, sizes } from '../../theme/tokens';
import { Card } from './Card';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

const TITLE_WIDTHS = ['62%', '48%', '70%'];

/** For a list whose items are separate cards. */
export function CardListSkeleton() {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {TITLE_WIDTHS.map((width) => (
        <Card key={width}>
          <Stack>
            <Row>
              <Skeleton width={42} height={42} radius={radii.tile} />
              <Stack gap="sm" style={layoutStyles.fill}>
                <Skeleton width={width} height={13} />
                <Skeleton width="36%" height={10} />
              </Stack>
            </Row>
            <Skeleton height={sizes.touchTarget} radius={radii.input} />
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}
