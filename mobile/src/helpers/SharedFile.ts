export const FILE_TYPES = {
  ics: 'text/calendar',
  jpg: 'image/jpeg',
  json: 'application/json',
  pdf: 'application/pdf',
  png: 'image/png',
};

export interface Download {
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (progress: number) => void;
}

export interface SharedFile {
  /** Any text: the file's name is made from it. */
  title: string;
  type: keyof typeof FILE_TYPES;
  /** The text itself, or where to fetch the file. */
  content: string | Download;
}
