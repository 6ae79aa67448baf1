import { Button, type ButtonProps } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';

/** For an action that needs no question first: busy while it runs, and a toast if it fails. */
export function TaskButton({
  run,
  ...look
}: ButtonProps & { run(): Promise<unknown> }): ReactElement {
  const notify = useNotify();
  const { mutate, isPending } = useMutation({
    mutationFn: run,
    onError: ({ message }) => notify(message, { type: 'error' }),
  });
  return (
    <Button
      color="secondary"
      {...look}
      loading={isPending}
      onClick={() => mutate()}
    />
  );
}
