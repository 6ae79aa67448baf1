import { Box, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  IoAlertCircleOutline,
  IoCheckmarkCircleOutline,
  IoInformationCircleOutline,
  IoWarningOutline,
} from 'react-icons/io5';
import { radii, tones, type Tone } from '../theme/tokens';
import { Row } from './Row';

const ICONS = {
  good: IoCheckmarkCircleOutline,
  warn: IoWarningOutline,
  bad: IoAlertCircleOutline,
  info: IoInformationCircleOutline,
  plain: IoInformationCircleOutline,
};

interface CalloutProps {
  tone: Tone;
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Callout({
  tone,
  title,
  action,
  children,
}: CalloutProps): ReactElement {
  const Icon = ICONS[tone];
  return (
    <Box
      role={tone === 'bad' || tone === 'warn' ? 'alert' : 'status'}
      sx={{
        px: 2,
        py: 1.5,
        borderRadius: radii.input,
        color: tones[tone].ink,
        bgcolor: tones[tone].tint,
      }}
    >
      <Row>
        <Icon size={22} aria-hidden />
        <Box sx={{ flex: 1 }}>
          {title && <Typography variant="subtitle1">{title}</Typography>}
          <Typography
            variant="body2"
            component="div"
            sx={{ whiteSpace: 'pre-line' }}
          >
            {children}
          </Typography>
        </Box>
        {action}
      </Row>
    </Box>
  );
}
