import type { Person } from '@arengo/contract/people';
import { Box, Typography } from '@mui/material';
import { Fragment, type ReactElement } from 'react';
import { Panel } from '../../components/Panel';
import { SheetButton } from '../../components/Sheet';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { colors } from '../../theme/tokens';
import { CorrectionSheet } from './CorrectionSheet';
import { peopleTexts } from './texts';

export function DetailsPanel({ person }: { person: Person }): ReactElement {
  const t = useTexts(peopleTexts);
  const format = useFormat();
  const details = [
    [t.fields.email, person.email],
    [t.fields.phone, person.phone],
    [t.fields.birth_date, person.birth_date && format.day(person.birth_date)],
    [t.fields.city, person.city],
    [t.fields.tax_code, person.tax_code],
    [t.registered, format.instant(person.created_at, 'full')],
    [t.privacyConsent, format.instant(person.privacy_consent_at, 'fullTime')],
    [t.marketingConsent, person.marketing_consent ? t.given : null],
  ] as const;
  return (
    <Panel
      title={t.details}
      action={
        <SheetButton
          size="small"
          sheet={(close) => <CorrectionSheet person={person} onClose={close} />}
        >
          {t.correct}
        </SheetButton>
      }
    >
      <Box
        component="dl"
        sx={{
          display: 'grid',
          gridTemplateColumns: {
            xs: '96px minmax(0, 1fr)',
            sm: 'auto minmax(0, 1fr)',
          },
          alignItems: 'baseline',
          gap: { xs: '14px 12px', sm: '14px 24px' },
          m: 0,
        }}
      >
        {details.map(([name, value]) => (
          <Fragment key={name}>
            <Typography component="dt" variant="body2" color="textSecondary">
              {name}
            </Typography>
            <Typography
              component="dd"
              sx={value ? { fontWeight: 600 } : { color: colors.muted }}
            >
              {value ?? t.notGiven}
            </Typography>
          </Fragment>
        ))}
      </Box>
    </Panel>
  );
}
