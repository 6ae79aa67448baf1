import { fileTooLarge, saying, uploadProblems } from '@arengo/contract/core';
import { publishDocument } from '@arengo/contract/documents';
import type { ReactElement } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { z } from 'zod';
import { useWrite } from '../../api/hooks';
import { Disc } from '../../components/Disc';
import { Field } from '../../forms/Field';
import { FileBox } from '../../forms/FileBox';
import { FormSheet } from '../../forms/FormSheet';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTexts } from '../../i18n/language';
import { DocumentFields } from './DocumentFields';
import { documentTexts } from './texts';

const RULES = publishDocument.upload;

const newDocumentForm = RULES.fields.extend({
  file: z
    .custom<File>(
      (file) => file instanceof File,
      saying(uploadProblems.file_missing),
    )
    .refine(({ size }) => size <= RULES.maxBytes, saying(fileTooLarge(RULES))),
});

const titleFrom = (file: File | undefined): string =>
  file?.name.replace(/\.pdf$/i, '').replaceAll('_', ' ') ?? '';

export function AddDocumentSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const t = useTexts(documentTexts);
  const write = useWrite();
  const form = useSchemaForm(newDocumentForm, {
    title: '',
    year: '',
  });

  function choose(file: File): void {
    const before = form.getValues();
    const options = { shouldDirty: true, shouldValidate: true };
    if (['', titleFrom(before.file)].includes(before.title))
      form.setValue('title', titleFrom(file), options);
    form.setValue('file', file, options);
  }

  return (
    <FormSheet
      title={t.add}
      hint={t.addHint}
      submit={t.publish}
      done={t.published}
      form={form}
      onSubmit={({ file, ...body }) => write(publishDocument, { file, body })}
      onClose={onClose}
    >
      <Field name="file" label={t.file}>
        {({ field: { ref, value: file }, ...state }) => (
          <FileBox
            {...state}
            inputRef={ref}
            rules={RULES}
            chosen={
              file && {
                name: file.name,
                icon: (
                  <Disc>
                    <IoDocumentTextOutline />
                  </Disc>
                ),
              }
            }
            onChoose={choose}
          />
        )}
      </Field>
      <DocumentFields />
    </FormSheet>
  );
}
