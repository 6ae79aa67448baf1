import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { serverNow } from '../../api/serverClock';
import { Callout } from '../../components/Callout';
import { Columns } from '../../components/Columns';
import { Panel } from '../../components/Panel';
import { SelectField, SwitchField, TextField } from '../../forms/fields';
import { useTexts } from '../../i18n/language';
import { PictureField } from './PictureField';
import { pictureUrlOf, type TypedPost } from './postForm';
import { PostPreview } from './PostPreview';
import { newsTexts } from './texts';

interface PostFieldsProps {
  publishedAt?: string;
  hasNotified?: boolean;
}

function LivePreview({ publishedAt }: PostFieldsProps): ReactElement {
  const {
    category,
    title = '',
    body = '',
    picture_id = '',
  } = useWatch<TypedPost>();
  return (
    <PostPreview
      post={{
        category,
        title,
        body,
        image_url: pictureUrlOf(picture_id),
        published_at: publishedAt ?? serverNow().toISOString(),
      }}
    />
  );
}

export function PostFields({
  publishedAt,
  hasNotified,
}: PostFieldsProps): ReactElement {
  const t = useTexts(newsTexts);
  return (
    <Columns shares={[3, 2]} from="lg">
      <Stack spacing={2.5}>
        <Panel title={t.post}>
          <Columns shares={[2, 1]}>
            <TextField name="title" label={t.title} />
            <SelectField
              name="category"
              label={t.category}
              options={t.categories}
            />
          </Columns>
          <TextField name="body" label={t.body} hint={t.bodyHint} rows={7} />
          <PictureField />
        </Panel>
        <Panel title={t.notification}>
          {hasNotified ? (
            <Callout tone="info">{t.alreadySent}</Callout>
          ) : (
            <SwitchField
              name="important"
              label={t.important}
              hint={t.importantHint}
            />
          )}
        </Panel>
      </Stack>
      <LivePreview publishedAt={publishedAt} />
    </Columns>
  );
}
