import {
  MAX_POST_CHARACTERS,
  MAX_TITLE_CHARACTERS,
  newThreadSchema,
} from '@arengo/contract/community';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useStartThreadMutation,
  useStartThreadWithPictureMutation,
} from '../../../api/community.api';
import {
  Button,
  DiscardGuard,
  FormError,
  Panel,
  ProgressBar,
  Screen,
  Text,
  TextField,
} from '../../../components';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppDispatch } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigations/params';
import type { LocalFile } from '../../../services/HttpTransport';
import { seedThread } from '../seedThread';
import { usePostingObstacle } from '../usePostingObstacle';
import { PictureChoice } from './PictureChoice';

export function NewThreadScreen({
  navigation,
}: ScreenProps<'NewThread'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const obstacle = usePostingObstacle();
  const [start] = useStartThreadMutation();
  const [startWithPicture] = useStartThreadWithPictureMutation();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [progress, setProgress] = useState(0);

  const form = useAppForm({
    schema: newThreadSchema,
    defaultValues: { title: '', body: '' },
    async onSubmit(body) {
      setProgress(0);
      const request = file
        ? startWithPicture({ form: { ...body, file }, onProgress: setProgress })
        : start({ body });
      const thread = await request.unwrap();
      dispatch(seedThread(thread));
      if (navigation.isFocused())
        navigation.replace('Thread', { id: thread.id });
    },
  });

  // The obstacle says the same as a refusal, and keeps its wait up to date.
  const { error, clearErrors } = form;
  useEffect(() => {
    if (obstacle && error) clearErrors('root');
  }, [clearErrors, error, obstacle]);

  return (
    <Screen
      title={t('community.newThread.title')}
      footer={
        <>
          {obstacle ? (
            <Panel tone="warn" icon="hand-left-outline" message={obstacle} />
          ) : null}
          <FormError message={error} />
          {file && form.isBusy && (
            <ProgressBar
              value={progress}
              label={t('community.newThread.sending')}
            />
          )}
          <Button
            write
            label={t('community.newThread.submit')}
            disabled={obstacle !== undefined}
            busy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <TextField
        control={form.control}
        name="title"
        label={t('community.newThread.titleField')}
        limit={MAX_TITLE_CHARACTERS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TextField
        multiline
        control={form.control}
        name="body"
        label={t('community.newThread.bodyField')}
        limit={MAX_POST_CHARACTERS}
      />
      <PictureChoice value={file} onChange={setFile} disabled={form.isBusy} />
      <Text variant="small" color="muted">
        {t('community.newThread.note')}
      </Text>
      <DiscardGuard
        when={form.hasUnsavedChanges || (file !== null && !form.isBusy)}
      />
    </Screen>
  );
}
