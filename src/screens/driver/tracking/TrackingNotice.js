export function TrackingNotice() {
  return null;
}
