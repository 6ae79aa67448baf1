import { paragraphsOf } from '@arengo/contract/core';
import type { NewsPost } from '@arengo/contract/news';
import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { IoChevronBack, IoShareOutline } from 'react-icons/io5';
import { BrandGround } from '../../components/Hero';
import { Watermark } from '../../components/Mark';
import { Row } from '../../components/Row';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { cardShadow, colors, fontSizes, radii } from '../../theme/tokens';
import { newsTexts } from './texts';

type Draft = Omit<NewsPost, 'id' | 'category'> & Partial<NewsPost>;

/** The app's News detail screen, at a phone's width. */
export function PostPreview({ post }: { post: Draft }): ReactElement {
  const t = useTexts(newsTexts);
  const format = useFormat();
  const { category = 'news', title, body, image_url, published_at } = post;
  return (
    <Box
      component="section"
      aria-label={t.preview}
      sx={{
        position: { lg: 'sticky' },
        top: 24,
        alignSelf: 'start',
        width: '100%',
        maxWidth: 390,
        mx: 'auto',
        overflow: 'hidden',
        border: `1px solid ${colors.border}`,
        borderRadius: radii.sheet,
        boxShadow: cardShadow,
      }}
    >
      <Box sx={{ p: 2, color: colors.onBrand, bgcolor: colors.primary }}>
        <Row>
          <IoChevronBack size={24} aria-hidden />
          <Typography
            sx={{ flex: 1, fontSize: fontSizes.heading, fontWeight: 700 }}
          >
            {t.categories[category]}
          </Typography>
          <IoShareOutline size={24} aria-hidden />
        </Row>
      </Box>
      <Box tabIndex={0} sx={{ height: 'min(640px, 68vh)', overflowY: 'auto' }}>
        <Stack spacing={2} sx={{ p: 2 }}>
          {image_url ? (
            <Box
              component="img"
              alt={t.picture}
              src={image_url}
              sx={{
                width: '100%',
                minHeight: 0,
                aspectRatio: '16 / 9',
                objectFit: 'cover',
                borderRadius: radii.card,
              }}
            />
          ) : (
            <BrandGround sx={{ height: 140, borderRadius: radii.card }}>
              <Watermark width={280} />
            </BrandGround>
          )}
          <Stack spacing={0.75}>
            <Typography variant="caption" sx={{ color: colors.accentText }}>
              {`${format.instant(published_at, 'full')} · ${format.instant(published_at, 'time')}`}
            </Typography>
            <Typography
              variant="h1"
              component="p"
              sx={{ color: title ? colors.primary : colors.muted }}
            >
              {title || t.title}
            </Typography>
          </Stack>
          {paragraphsOf(body).map((paragraph, index) => (
            <Typography
              key={index}
              sx={{ fontSize: fontSizes.lead, whiteSpace: 'pre-wrap' }}
            >
              {paragraph}
            </Typography>
          ))}
        </Stack>
      </Box>
    </Box>
  );
}
