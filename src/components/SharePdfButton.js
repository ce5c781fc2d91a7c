import { Button, IconButton, useIsNarrow } from './ui';

/** For the trailing side of a Header. */
export function SharePdfButton({ onPress }) {
  if (useIsNarrow()) {
    return (
      <IconButton label="Share PDF" icon="tray-arrow-up" variant="secondary" onPress={onPress} />
    );
  }
  return (
    <Button
      label="PDF"
      aria-label="Share PDF"
      icon="tray-arrow-up"
      variant="secondary"
      size="small"
      onPress={onPress}
    />
  );
}
