import { styled } from '@mui/material';
import { ON_PHONE } from '../theme/tokens';

/** The buttons that end a form or a sheet. On a phone they share its width. */
export const ButtonRow = styled('div')({
  display: 'flex',
  flexWrap: 'wrap',
  justifyContent: 'flex-end',
  gap: 12,
  [ON_PHONE]: { '& > *': { flexGrow: 1 } },
});
