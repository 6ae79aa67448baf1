import type { LocalFile } from '../services/HttpTransport';

export async function appendFile(
  form: FormData,
  field: string,
  file: LocalFile,
): Promise<void> {
  // React Native's FormData streams a file from its address, where the DOM's wants a Blob.
  form.append(field, file as unknown as Blob);
}
