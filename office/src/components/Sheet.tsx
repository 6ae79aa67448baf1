import {
  Button,
  Dialog,
  DialogContent,
  DialogTitle,
  Stack,
  type ButtonProps,
} from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  return (
    <Dialog open fullWidth onClose={onClose}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent sx={{ pb: 3 }}>
        <Stack spacing={2.5}>{children}</Stack>
      </DialogContent>
    </Dialog>
  );
}

interface SheetButtonProps extends ButtonProps {
  /** Mounted anew at each opening, so it starts from the data of that moment. */
  sheet(close: () => void): ReactNode;
}

export function SheetButton({
  sheet,
  ...look
}: SheetButtonProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button color="secondary" {...look} onClick={() => setOpen(true)} />
      {isOpen && sheet(() => setOpen(false))}
    </>
  );
}
