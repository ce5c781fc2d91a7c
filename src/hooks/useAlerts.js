export function useOpenAlertCount() {
  return 0;
}
