export function LiveMapScreen() {
  return null;
}
