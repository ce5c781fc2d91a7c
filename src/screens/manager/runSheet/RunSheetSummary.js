export function RunSheetSummary() {
  return null;
}
