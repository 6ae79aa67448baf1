import type { NoticePreview } from '@arengo/contract/events';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { ButtonRow } from '../components/ButtonRow';
import { Sheet } from '../components/Sheet';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { NoticeSample } from './NoticeSample';

export interface Review extends NoticePreview {
  save(): Promise<void>;
}

interface ReviewSheetProps {
  title: string;
  confirm: string;
  review: Review;
  onClose(): void;
  /** Shows it in the form behind, where it can be mended. */
  onFailure(failure: Error): unknown;
  children?: ReactNode;
}

/** The last look at what saving a form will send. */
export function ReviewSheet({
  title,
  confirm,
  review,
  onClose,
  onFailure,
  children,
}: ReviewSheetProps): ReactElement {
  const t = useTexts(commonTexts);
  const { mutate, isPending } = useMutation({
    mutationFn: review.save,
    onError(failure) {
      // While the sheet is open, it keeps the focus from the field at fault.
      flushSync(onClose);
      onFailure(failure);
    },
  });
  return (
    <Sheet title={title} onClose={() => isPending || onClose()}>
      {children}
      <NoticeSample notice={review.notice} />
      <ButtonRow>
        <Button color="secondary" disabled={isPending} onClick={onClose}>
          {t.stay}
        </Button>
        <Button loading={isPending} onClick={() => mutate()}>
          {confirm}
        </Button>
      </ButtonRow>
    </Sheet>
  );
}
