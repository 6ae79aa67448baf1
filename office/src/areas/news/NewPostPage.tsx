import {
  createPost,
  previewPostNotice,
  updatePost,
  type EditedPost,
  type PostValues,
} from '@arengo/contract/news';
import { useRef, useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { IoNewspaperOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router-dom';
import { call } from '../../api/client';
import { useWrite } from '../../api/hooks';
import { Page } from '../../components/Page';
import { TwoLines } from '../../components/TwoLines';
import { Form } from '../../forms/Form';
import { FormFooter } from '../../forms/FormFooter';
import { showFailure, useSchemaForm } from '../../forms/useSchemaForm';
import { useTexts } from '../../i18n/language';
import { ReviewSheet, type Review } from '../../notices/ReviewSheet';
import { PostFields } from './PostFields';
import { postFormSchema, postLink } from './postForm';
import { newsTexts } from './texts';

const BLANK_POST = { title: '', body: '', picture_id: '', important: false };

export function NewPostPage(): ReactElement {
  const t = useTexts(newsTexts);
  const form = useSchemaForm(postFormSchema, BLANK_POST);
  const [review, setReview] = useState<Review & { post: PostValues }>();
  const write = useWrite({ oneRecord: true });
  const tries = useRef(0);
  const published = useRef<EditedPost>(undefined);
  const notify = useNotify();
  const navigate = useNavigate();

  async function publish(body: PostValues): Promise<void> {
    tries.current += 1;
    const post = (published.current ??= await write(createPost, { body }));
    // A try whose reply was lost may have published the form as it stood then.
    if (tries.current > 1)
      await write(updatePost, { params: { id: post.id }, body });
    notify(t.published);
    await navigate(postLink(post), { replace: true });
  }

  async function preview(body: PostValues): Promise<void> {
    const { notice } = body.important
      ? await call(previewPostNotice, { body })
      : { notice: null };
    setReview({ notice, post: body, save: () => publish(body) });
  }

  return (
    <Page title={t.newPost} back={{ to: '/news', label: t.area }}>
      <Form form={form} onSubmit={preview}>
        <PostFields />
        <FormFooter submit={t.review} backTo="/news" />
      </Form>
      {review && (
        <ReviewSheet
          title={t.publishTitle}
          confirm={review.notice ? t.publishAndNotify : t.publish}
          review={review}
          onClose={() => setReview(undefined)}
          onFailure={(failure) => showFailure(form, failure)}
        >
          <TwoLines
            icon={IoNewspaperOutline}
            main={review.post.title}
            detail={t.categories[review.post.category]}
          />
        </ReviewSheet>
      )}
    </Page>
  );
}
