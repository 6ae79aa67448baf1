import type { NoticePreview } from '@arengo/contract/events';
import { Avatar, Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { Callout } from '../components/Callout';
import { BrandGround } from '../components/Hero';
import { Mark, Watermark } from '../components/Mark';
import { Row } from '../components/Row';
import { TwoLines } from '../components/TwoLines';
import { useTexts } from '../i18n/language';
import { colors, radii } from '../theme/tokens';
import { noticeTexts } from './texts';

/** A notice as a phone will show it, and how many people will get it. */
export function NoticeSample({ notice }: NoticePreview): ReactElement {
  const t = useTexts(noticeTexts);
  if (!notice?.people) return <Callout tone="plain" title={t.nobody} />;
  return (
    <Stack component="section" aria-label={t.preview} spacing={2}>
      <BrandGround>
        <Watermark width={220} />
        <Box
          sx={{
            position: 'relative',
            maxWidth: 420,
            mx: 'auto',
            p: 1.75,
            borderRadius: radii.badge,
            color: colors.text,
            bgcolor: colors.page,
          }}
        >
          <Row align="flex-start">
            <Avatar
              sx={{
                borderRadius: radii.card,
                color: colors.onBrand,
                bgcolor: colors.primary,
              }}
            >
              <Mark width={28} />
            </Avatar>
            <div>
              <Typography variant="subtitle1">{notice.title}</Typography>
              <Typography variant="body2" sx={{ whiteSpace: 'pre-line' }}>
                {notice.body}
              </Typography>
            </div>
          </Row>
        </Box>
      </BrandGround>
      <TwoLines
        icon={IoPeopleOutline}
        main={t.audience(notice.people)}
        detail={t.audienceHint}
      />
    </Stack>
  );
}
