export function ActivityButtons() {
  return null;
}
