import { ADMINS, defineEndpoint, idParams } from '../core';

/** Laid out for reading, and saved as it comes. */
const JSON_FILE = 'application/json; charset=utf-8';

export const exportMyData = defineEndpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'All your own records, as one file',
  produces: JSON_FILE,
});

export const deleteMyAccount = defineEndpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete your account for good',
});

export const exportPerson = defineEndpoint({
  method: 'GET',
  path: '/admin/people/:id/export',
  summary: 'A person’s own records, on their written request',
  access: ADMINS,
  params: idParams,
  produces: JSON_FILE,
});

export const deletePerson = defineEndpoint({
  method: 'DELETE',
  path: '/admin/people/:id',
  summary: 'Delete a person’s account, on their written request',
  access: ADMINS,
  params: idParams,
});
