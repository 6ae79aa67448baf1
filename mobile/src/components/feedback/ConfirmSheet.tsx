import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api/apiError';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { FormError } from '../form/FormError';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  write?: boolean;
  /** The sheet closes once this is done, or stays and shows why it failed. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  write,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<string>();

  function close(): void {
    setFailure(undefined);
    onClose();
  }

  async function confirm(): Promise<void> {
    try {
      await onConfirm();
      close();
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={close}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            write={write}
            onPress={confirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="soft"
            onPress={close}
          />
        </>
      }
    >
      <Text color="textSoft">{message}</Text>
      {children}
      <FormError message={failure} />
    </Sheet>
  );
}
