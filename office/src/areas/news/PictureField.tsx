import { fileTooLarge } from '@arengo/contract/core';
import { uploadNewsPicture } from '@arengo/contract/news';
import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useWrite } from '../../api/hooks';
import { Field } from '../../forms/Field';
import { FileBox } from '../../forms/FileBox';
import { useLanguage, useTexts } from '../../i18n/language';
import { UPLOADING, pictureUrlOf, type TypedPost } from './postForm';
import { newsTexts } from './texts';
import { Thumbnail } from './Thumbnail';

const NAME = 'picture_id';
const RULES = uploadNewsPicture.upload;

/** Uploads as soon as a file is chosen, so that the preview shows what the server made of it. */
export function PictureField(): ReactElement {
  const t = useTexts(newsTexts);
  const language = useLanguage();
  const write = useWrite();
  const form = useFormContext<TypedPost>();

  function show(id: string, message?: string): void {
    form.setValue(NAME, id, { shouldDirty: true });
    if (message) form.setError(NAME, { message });
    else form.clearErrors(NAME);
  }

  async function upload(file: File): Promise<void> {
    const before = form.getValues(NAME);
    if (file.size > RULES.maxBytes)
      return show(before, fileTooLarge(RULES)[language]);
    show(UPLOADING);
    await write(uploadNewsPicture, { file }).then(
      ({ id }) => show(id),
      ({ message }: Error) => show(before, message),
    );
  }

  return (
    <Field
      name={NAME}
      label={t.picture}
      hint={t.pictureHint}
      describe={() => t.anotherPicture}
      optional
    >
      {({ field: { ref, value }, ...state }) => {
        const url = pictureUrlOf(value);
        return (
          <>
            <FileBox
              {...state}
              inputRef={ref}
              rules={RULES}
              busy={value === UPLOADING}
              chosen={url ? { icon: <Thumbnail url={url} /> } : undefined}
              onChoose={upload}
            />
            {url && (
              <Button
                variant="text"
                color="error"
                size="small"
                onClick={() => show('')}
                sx={{ order: 1, alignSelf: 'flex-start', ml: -1.75, mb: -1.5 }}
              >
                {t.removePicture}
              </Button>
            )}
          </>
        );
      }}
    </Field>
  );
}
