import { Link } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';

export function TextLink(props: {
  to: string;
  children: ReactNode;
}): ReactElement {
  return <Link component={RouterLink} {...props} />;
}
