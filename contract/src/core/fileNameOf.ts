const LONGEST = 60;

/** A name that every file system takes, whatever the title holds. */
export function fileNameOf(title: string, extension: string): string {
  const name = title
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]+/gi, '-')
    .slice(0, LONGEST)
    .replace(/^-|-$/g, '');
  return `${name || 'Arengo'}.${extension}`;
}
