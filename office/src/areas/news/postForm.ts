import { fillPath, idSchema, saying } from '@arengo/contract/core';
import {
  getNewsPicture,
  postFieldsSchema,
  type PostValues,
} from '@arengo/contract/news';
import { z } from 'zod';
import { orNone } from '../../forms/typedValues';
import { newsTexts } from './texts';

/** The picture field's value meanwhile, which keeps the post from being saved without it. */
export const UPLOADING = 'uploading';

export const postFormSchema = postFieldsSchema.extend({
  picture_id: z
    .string()
    .refine(
      (id) => id !== UPLOADING,
      saying({
        en: newsTexts.en.stillUploading,
        it: newsTexts.it.stillUploading,
      }),
    )
    .pipe(orNone(idSchema)),
});
export type TypedPost = z.input<typeof postFormSchema>;

export function postAsTyped(post: PostValues): TypedPost {
  const { category, title, body, important, picture_id } = post;
  return { category, title, body, important, picture_id: picture_id ?? '' };
}

export function pictureUrlOf(id: string): string | null {
  return id && id !== UPLOADING ? fillPath(getNewsPicture.path, { id }) : null;
}

export const postLink = ({ id }: { id: string }): string => `/news/${id}`;
