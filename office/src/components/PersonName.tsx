import { ADMINS } from '@arengo/contract/core';
import type { ReactElement } from 'react';
import { useMay } from '../layout/OfficeContext';
import { TextLink } from './TextLink';

export const personLink = (id: string): string => `/people/${id}`;

/** A link to the person's page, if they still have one and the reader may open it. */
export function PersonName({
  id,
  name,
}: {
  id: string | null;
  name: string;
}): ReactElement {
  const may = useMay();
  return id && may(ADMINS) ? (
    <TextLink to={personLink(id)}>{name}</TextLink>
  ) : (
    <b>{name}</b>
  );
}
