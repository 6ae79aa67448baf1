import { getMemberCounts, type MemberCounts } from '@arengo/contract/overview';
import { Box, Stack, Tooltip, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useRead } from '../../api/hooks';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Loaded } from '../../components/states';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { ON_PHONE, colors, fontSizes, tones } from '../../theme/tokens';
import { overviewTexts } from './texts';

const CHART_HEIGHT = 132;
// Filled against outlined, so that the years differ by more than colour.
const THIS_YEAR = { bgcolor: colors.violet };
const LAST_YEAR = {
  bgcolor: tones.info.tint,
  boxShadow: `inset 0 0 0 1px ${colors.violet}`,
};

function Figure({
  count,
  label,
  look,
}: {
  count: number;
  label: string;
  look?: object;
}): ReactElement {
  const format = useFormat();
  return (
    <div>
      <Typography
        color="primary"
        sx={{ fontSize: fontSizes.display, fontWeight: 800, lineHeight: 1.1 }}
      >
        {format.count(count)}
      </Typography>
      <Row spacing={0.75}>
        {look && (
          <Box sx={{ width: 12, height: 12, borderRadius: 0.75, ...look }} />
        )}
        <Typography variant="body2" color="textSecondary">
          {label}
        </Typography>
      </Row>
    </div>
  );
}

function MonthlyBars({ this_year, last_year }: MemberCounts): ReactElement {
  const t = useTexts(overviewTexts);
  const format = useFormat();
  const years = [
    { ...last_year, look: LAST_YEAR },
    { ...this_year, look: THIS_YEAR },
  ];
  const most = Math.max(...years.flatMap(({ by_month }) => by_month));
  if (most === 0)
    return <Typography color="textSecondary">{t.noMembers}</Typography>;
  return (
    <Stack direction="row">
      {last_year.by_month.map((_, month) => {
        const monthOf = (year: number): string =>
          new Date(Date.UTC(year, month)).toISOString();
        const reading = years
          .flatMap(({ year, by_month: { [month]: count } }) =>
            count === undefined
              ? []
              : `${format.day(monthOf(year), 'monthYear')}: ${format.count(count)}`,
          )
          .join(' · ');
        return (
          <Tooltip
            key={month}
            title={reading}
            enterTouchDelay={0}
            disableInteractive
          >
            <Box
              role="img"
              sx={{
                flex: 1,
                minWidth: 0,
                '&:hover': { bgcolor: colors.hover },
              }}
            >
              <Stack
                direction="row"
                spacing={0.25}
                sx={{
                  height: CHART_HEIGHT,
                  px: '16%',
                  alignItems: 'flex-end',
                  borderBottom: `1px solid ${colors.border}`,
                }}
              >
                {years.map(({ year, by_month, look }) => (
                  <Box
                    key={year}
                    sx={{ flex: 1, borderRadius: '4px 4px 0 0', ...look }}
                    style={{
                      height: `${(100 * (by_month[month] ?? 0)) / most}%`,
                    }}
                  />
                ))}
              </Stack>
              <Typography
                variant="caption"
                sx={{
                  display: 'flex',
                  justifyContent: 'center',
                  mt: 0.5,
                  color: colors.muted,
                  [ON_PHONE]: { visibility: month % 2 ? 'hidden' : 'visible' },
                }}
              >
                {format.day(monthOf(this_year.year), 'monthShort')}
              </Typography>
            </Box>
          </Tooltip>
        );
      })}
    </Stack>
  );
}

export function MembersPanel(): ReactElement {
  const t = useTexts(overviewTexts);
  const format = useFormat();
  const query = useRead(getMemberCounts, {});
  const yearFigure = (
    { year, by_month }: MemberCounts['this_year'],
    look: object,
  ): ReactElement => (
    <Figure
      count={by_month.at(-1) ?? 0}
      label={t.membersIn(year)}
      look={look}
    />
  );
  return (
    <Panel
      title={t.members}
      hint={
        query.data && t.countedAt(format.instant(query.data.counted_at, 'time'))
      }
    >
      <Loaded query={query} rows={3}>
        {(counts) => (
          <>
            <Row spacing={{ xs: 2, lg: 4 }} wrap>
              {yearFigure(counts.this_year, THIS_YEAR)}
              {yearFigure(counts.last_year, LAST_YEAR)}
              {counts.next_year > 0 && (
                <Figure
                  count={counts.next_year}
                  label={t.paidFor(counts.this_year.year + 1)}
                />
              )}
              <Figure count={counts.people} label={t.accounts(counts.people)} />
            </Row>
            <MonthlyBars {...counts} />
          </>
        )}
      </Loaded>
    </Panel>
  );
}
