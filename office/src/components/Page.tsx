import { Button, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router-dom';
import { Row } from './Row';

interface PageProps {
  title: string;
  hint?: string;
  back?: { to: string; label: string };
  actions?: ReactNode;
  /** Takes the place of the plain heading. */
  header?: ReactNode;
  /** Forms read better in a narrow column. */
  narrow?: boolean;
  children: ReactNode;
}

export function Page({
  title,
  hint,
  back,
  actions,
  header,
  narrow,
  children,
}: PageProps): ReactElement {
  return (
    <Stack spacing={2.5} sx={{ maxWidth: narrow ? 780 : undefined }}>
      <title>{`${title} · Arengo`}</title>
      {back && (
        <Button
          component={Link}
          to={back.to}
          variant="text"
          size="small"
          startIcon={<IoChevronBack aria-hidden />}
          sx={{ alignSelf: 'flex-start', m: -1.75 }}
        >
          {back.label}
        </Button>
      )}
      {header ?? (
        <Row justify="space-between" wrap>
          <div>
            <Typography variant="h1" color="primary">
              {title}
            </Typography>
            {hint && (
              <Typography color="textSecondary" sx={{ mt: 0.5 }}>
                {hint}
              </Typography>
            )}
          </div>
          {actions && <Row wrap>{actions}</Row>}
        </Row>
      )}
      {children}
    </Stack>
  );
}
