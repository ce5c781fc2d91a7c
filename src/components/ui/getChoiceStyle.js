/** Returns the outline and fill of an option. The ring thickens it without moving its content. */
export function getChoiceStyle(colors, { tone, isSelected }) {
  if (!isSelected) {
    return { borderWidth: 1, borderColor: colors.inputOutline, backgroundColor: colors.card };
  }
  const { fill, text } = colors.tones[tone];
  return {
    borderWidth: 1,
    borderColor: text,
    backgroundColor: fill,
    boxShadow: `0 0 0 1px ${text}`,
  };
}
