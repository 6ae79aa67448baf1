import {
  deletePost,
  getEditedPost,
  getPostSending,
  type EditedPost,
} from '@arengo/contract/news';
import { SECOND } from '@arengo/contract/time';
import { Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { IoCreateOutline, IoOpenOutline } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router-dom';
import { useRead, useWrite } from '../../api/hooks';
import { Columns } from '../../components/Columns';
import { Hero } from '../../components/Hero';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { SheetButton } from '../../components/Sheet';
import { Loaded } from '../../components/states';
import { ConfirmSheet } from '../../forms/FormSheet';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { DeliveryReport, isUnderWay } from '../../notices/DeliveryReport';
import { useIdInAddress } from '../area';
import { postLink } from './postForm';
import { PostPreview } from './PostPreview';
import { newsTexts } from './texts';

function Actions({ post }: { post: EditedPost }): ReactElement {
  const t = useTexts(newsTexts);
  const common = useTexts(commonTexts);
  const write = useWrite();
  const navigate = useNavigate();

  async function remove(): Promise<void> {
    await write(deletePost, { params: { id: post.id } });
    await navigate('/news', { replace: true });
  }

  return (
    <Row wrap>
      <Button
        component={Link}
        to={`${postLink(post)}/edit`}
        startIcon={<IoCreateOutline aria-hidden />}
      >
        {common.edit}
      </Button>
      <Button
        color="secondary"
        href={`/app/news/${post.id}`}
        target="_blank"
        startIcon={<IoOpenOutline aria-hidden />}
      >
        {t.openInApp}
      </Button>
      <SheetButton
        variant="text"
        color="error"
        sx={{ ml: 'auto' }}
        sheet={(close) => (
          <ConfirmSheet
            title={t.removeTitle}
            hint={t.removeHint}
            submit={t.remove}
            done={t.removed}
            onSubmit={remove}
            onClose={close}
            danger
          />
        )}
      >
        {t.remove}
      </SheetButton>
    </Row>
  );
}

function Notification({ post }: { post: EditedPost }): ReactElement {
  const t = useTexts(newsTexts);
  const query = useRead(
    getPostSending,
    { params: { id: post.id } },
    {
      refetchInterval: ({ state }) => {
        const counts = state.data?.sending?.counts;
        return counts && (isUnderWay(counts) ? 2 * SECOND : 10 * SECOND);
      },
    },
  );
  return (
    <Panel title={t.notification}>
      <Loaded query={query} rows={1}>
        {({ sending }) =>
          sending ? (
            <DeliveryReport counts={sending.counts} sendAt={sending.send_at} />
          ) : (
            <Typography color="textSecondary">
              {post.important ? t.countsGone : t.notSent}
            </Typography>
          )
        }
      </Loaded>
    </Panel>
  );
}

export function PostPage(): ReactElement {
  const t = useTexts(newsTexts);
  const format = useFormat();
  const query = useRead(getEditedPost, useIdInAddress());
  return (
    <Loaded query={query}>
      {(post) => (
        <Page
          title={post.title}
          back={{ to: '/news', label: t.area }}
          header={false}
        >
          <Columns shares={[3, 2]} from="lg">
            <Stack spacing={2.5}>
              <Hero kicker={t.categories[post.category]} title={post.title}>
                {format.instant(post.published_at, 'fullTime')}
              </Hero>
              <Actions post={post} />
              <Notification post={post} />
            </Stack>
            <PostPreview post={post} />
          </Columns>
        </Page>
      )}
    </Loaded>
  );
}
