import type { InputOf } from '@arengo/contract/core';
import {
  getEditedPost,
  previewPostNotice,
  updatePost,
  type EditedPost,
  type PostValues,
} from '@arengo/contract/news';
import { useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { call } from '../../api/client';
import { useRead, useWrite } from '../../api/hooks';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/states';
import { Form } from '../../forms/Form';
import { FormFooter } from '../../forms/FormFooter';
import { useSharedEdit } from '../../forms/useSharedEdit';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { ReviewSheet, type Review } from '../../notices/ReviewSheet';
import { useIdInAddress } from '../area';
import { PostFields } from './PostFields';
import { postAsTyped, postFormSchema, postLink } from './postForm';
import { newsTexts } from './texts';

function PostEditor({ post }: { post: EditedPost }): ReactElement {
  const t = useTexts(newsTexts);
  const common = useTexts(commonTexts);
  const params = { id: post.id };
  const { changesIn, ...editing } = useSharedEdit({
    record: post,
    schema: postFormSchema,
    toForm: (saved) => postAsTyped(saved),
    reload: () => call(getEditedPost, { params }),
  });
  const [review, setReview] = useState<Review>();
  const write = useWrite();
  const notify = useNotify();
  const navigate = useNavigate();
  const hasNotified = post.important || editing.theirs?.important === true;

  async function save(change: InputOf<typeof updatePost>): Promise<void> {
    await write(updatePost, change);
    notify(common.saved);
    await navigate(postLink(post), { replace: true });
  }

  async function preview(values: PostValues): Promise<void> {
    const change = { params, body: changesIn(values) };
    if (hasNotified || !values.important) return save(change);
    const { notice } = await call(previewPostNotice, { body: values });
    setReview({ notice, save: () => save(change) });
  }

  return (
    <Page title={t.editPost} back={{ to: postLink(post), label: post.title }}>
      <Form {...editing} onSubmit={preview}>
        <PostFields publishedAt={post.published_at} hasNotified={hasNotified} />
        <FormFooter backTo={postLink(post)} />
      </Form>
      {review && (
        <ReviewSheet
          title={t.notifyTitle}
          confirm={t.saveAndNotify}
          review={review}
          onClose={() => setReview(undefined)}
          onFailure={editing.onFailure}
        />
      )}
    </Page>
  );
}

export function EditPostPage(): ReactElement {
  // Read once: if someone deleted the post, a refresh would take away what is being typed.
  const query = useRead(getEditedPost, useIdInAddress(), {
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  return (
    <Loaded query={query} fresh>
      {(post) => <PostEditor key={post.id} post={post} />}
    </Loaded>
  );
}
