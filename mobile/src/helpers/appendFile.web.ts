import type { LocalFile } from '../services/HttpTransport';

export async function appendFile(
  form: FormData,
  field: string,
  file: LocalFile,
): Promise<void> {
  const content = await fetch(file.uri);
  form.append(field, await content.blob(), file.name);
}
