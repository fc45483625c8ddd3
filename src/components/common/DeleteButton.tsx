import { type ComponentProps, type ReactElement, useState } from 'react';
import { Button } from './Button';
import { DeleteDialog } from './ConfirmDialogs';

/** A "Delete" button that asks for confirmation with the given dialog. */
export function DeleteButton(
  dialogProps: Omit<ComponentProps<typeof DeleteDialog>, 'onClose'>,
): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="text"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteDialog {...dialogProps} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
