export function paragraphsOf(text: string): string[] {
  return text.trim().split(/\n\s*\n/);
}

/** The start of the first paragraph: enough for a card, and no more for a screen reader to sit through. */
export function excerptOf(text: string): string {
  const [first = ''] = paragraphsOf(text);
  return first.replace(/\s+/g, ' ').replace(/^(.{200}\S{0,30}) .*$/u, '$1…');
}
