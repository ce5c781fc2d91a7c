function normalizeText(text) {
  return text.toLowerCase().replace(/[\s-]/g, '');
}

/** Whether any of texts contains search, ignoring case, spaces and hyphens. */
export function includesSearch(texts, search) {
  const term = normalizeText(search);
  return texts.some((text) => normalizeText(text ?? '').includes(term));
}
