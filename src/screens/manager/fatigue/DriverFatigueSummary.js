export function DriverFatigueSummary() {
  return null;
}
