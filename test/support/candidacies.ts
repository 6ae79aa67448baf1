import { ok } from './client';
import { join } from './payments';

export const APPLICATION = {
  election_type: 'municipal',
  constituency: 'Torino, district 4',
  motivation:
    'I have run the after-school club in San Donato for six years, and I want the district to keep its libraries open in the evening.',
  bio: 'Teacher and mother of two.',
};

export const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

export function attach(
  person,
  candidacy,
  kind: string,
  content: Buffer = PDF,
  { name = 'scan.pdf', type = 'application/pdf', headers = {} } = {},
) {
  const form = new FormData();
  form.append('kind', kind);
  form.append('file', new Blob([content], { type }), name);
  return person.post(`/candidacies/${candidacy.id}/attachments`, form, headers);
}

export async function newMember(stack, fields = {}) {
  const person = await stack.person(fields);
  await join(stack, person);
  return person;
}

/** A draft that lacks nothing. */
export async function draftWithDocuments(person, fields = {}) {
  const draft = await ok(
    person.post('/candidacies', { ...APPLICATION, ...fields }),
  );
  await ok(attach(person, draft, 'id_document'));
  await ok(attach(person, draft, 'cv'));
  return ok(person.get(`/candidacies/${draft.id}`));
}

/** The person must be a member. */
export async function submitApplication(person, fields = {}) {
  const { id } = await draftWithDocuments(person, fields);
  return ok(person.post(`/candidacies/${id}/submit`));
}
