export function SetupGuide() {
  return null;
}
