export function DiaryTimeline() {
  return null;
}
