import {
  listEditedPosts,
  newsCategorySchema,
  type EditedPost,
} from '@arengo/contract/news';
import { Button, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { IoAdd, IoNewspaperOutline } from 'react-icons/io5';
import { Link } from 'react-router-dom';
import { usePagedList } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { Chips, useChoice } from '../../components/Chips';
import { DataTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Row } from '../../components/Row';
import { SearchBox, useSearch } from '../../components/SearchBox';
import { EmptyState } from '../../components/states';
import { TextLink } from '../../components/TextLink';
import { TwoLines } from '../../components/TwoLines';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { colors } from '../../theme/tokens';
import { postLink } from './postForm';
import { newsTexts } from './texts';
import { Thumbnail } from './Thumbnail';

function PostTable({ posts }: { posts: EditedPost[] }): ReactElement {
  const t = useTexts(newsTexts);
  const format = useFormat();
  return (
    <DataTable
      label={t.area}
      items={posts}
      linkOf={postLink}
      columns={[
        {
          heading: t.post,
          cell: (post) => (
            <Row spacing={2}>
              <Thumbnail url={post.image_url} />
              <div>
                <Typography variant="caption" sx={{ color: colors.accentText }}>
                  {t.categories[post.category]}
                </Typography>
                <TwoLines
                  main={
                    <>
                      <TextLink to={postLink(post)}>{post.title}</TextLink>{' '}
                      {post.important && (
                        <Badge tone="info">{t.important}</Badge>
                      )}
                    </>
                  }
                />
              </div>
            </Row>
          ),
        },
        {
          heading: t.date,
          minor: true,
          width: 190,
          cell: (post) => format.instant(post.published_at, 'fullTime'),
        },
      ]}
    />
  );
}

export function PostListPage(): ReactElement {
  const t = useTexts(newsTexts);
  const show = useChoice('show', ['all', ...newsCategorySchema.options]);
  const search = useSearch('news');
  const list = usePagedList(listEditedPosts, {
    query: {
      category: show.value === 'all' ? undefined : show.value,
      q: search.text,
    },
  });
  return (
    <Page
      title={t.area}
      actions={
        <Button
          component={Link}
          to="/news/new"
          startIcon={<IoAdd aria-hidden />}
        >
          {t.newPost}
        </Button>
      }
    >
      <Row wrap>
        <Chips choice={show} names={t.show} />
        <SearchBox label={t.search} search={search} />
      </Row>
      <Paged
        list={list}
        searched={search.text}
        empty={
          <EmptyState
            icon={IoNewspaperOutline}
            title={t.none}
            hint={t.noneHint}
          />
        }
      >
        {(posts) => <PostTable posts={posts} />}
      </Paged>
    </Page>
  );
}
