import { Box, ListItemButton } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router-dom';
import { TwoLines } from '../../components/TwoLines';
import { colors, radii } from '../../theme/tokens';

interface TaskLinkProps {
  to: string;
  disc: ReactNode;
  title: string;
  detail?: string;
}

export function TaskLink({
  to,
  disc,
  title,
  detail,
}: TaskLinkProps): ReactElement {
  return (
    <ListItemButton
      component={Link}
      to={to}
      sx={{
        gap: 1.5,
        m: -1,
        p: 1,
        borderRadius: radii.input,
        '&:hover': { bgcolor: colors.hover },
      }}
    >
      {disc}
      <Box sx={{ flex: 1 }}>
        <TwoLines main={title} detail={detail} />
      </Box>
      <IoChevronForward color={colors.muted} aria-hidden />
    </ListItemButton>
  );
}
