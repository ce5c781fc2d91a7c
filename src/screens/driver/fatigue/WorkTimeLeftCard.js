export function WorkTimeLeftCard() {
  return null;
}
