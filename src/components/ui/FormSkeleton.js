import { radii, sizes } from '../../theme/tokens';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

const LABEL_WIDTHS = ['34%', '26%', '40%', '30%'];

/** For a form that waits for the record that it edits. */
export function FormSkeleton() {
  return (
    <Stack gap="lg" accessible role="progressbar" aria-label="Loading">
      {LABEL_WIDTHS.map((width) => (
        <Stack key={width} gap="sm">
          <Skeleton width={width} height={14} />
          <Skeleton height={sizes.input} radius={radii.input} />
        </Stack>
      ))}
    </Stack>
  );
}
