import { Box, Stack, Typography, styled } from '@mui/material';
import { useId, type ReactElement, type ReactNode } from 'react';
import { cardShadow, colors, radii } from '../theme/tokens';
import { Row } from './Row';

export const Card = styled('div')({
  border: `1px solid ${colors.border}`,
  borderRadius: radii.card,
  boxShadow: cardShadow,
  backgroundColor: colors.page,
});

interface PanelProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Panel({
  title,
  hint,
  action,
  children,
}: PanelProps): ReactElement {
  const titleId = useId();
  return (
    <Card as="section" aria-labelledby={titleId}>
      <Stack spacing={2.5} sx={{ p: 2.5 }}>
        <Row justify="space-between" align="flex-start">
          <div>
            <Typography variant="h2" color="primary" id={titleId}>
              {title}
            </Typography>
            {hint && (
              <Typography
                variant="body2"
                color="textSecondary"
                sx={{ mt: 0.5 }}
              >
                {hint}
              </Typography>
            )}
          </div>
          {action && <Box sx={{ m: -1.25, flexShrink: 0 }}>{action}</Box>}
        </Row>
        {children}
      </Stack>
    </Card>
  );
}
