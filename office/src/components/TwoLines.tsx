import { Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { colors } from '../theme/tokens';
import { Row } from './Row';

interface TwoLinesProps {
  icon?: IconType;
  main: ReactNode;
  detail?: ReactNode;
}

/** A fact in bold over its detail. */
export function TwoLines({
  icon: Icon,
  main,
  detail,
}: TwoLinesProps): ReactElement {
  return (
    <Row>
      {Icon && <Icon size={22} color={colors.primary} aria-hidden />}
      <div>
        <Typography variant="subtitle1" component="div">
          {main}
        </Typography>
        <Typography variant="body2" color="textSecondary" component="div">
          {detail}
        </Typography>
      </div>
    </Row>
  );
}
