import { type ReactElement, useState } from 'react';
import { AppModal } from '../common/AppModal';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ModalToastOutlet } from '../common/ToastOutlet';
import { HelpBlock } from './HelpBlock';

interface Props {
  startsWithCountryPicker?: boolean;
  onClose(): void;
}

/** Opens over the current route, so that a form beneath it keeps its state. */
export function HelpSheet({ startsWithCountryPicker, onClose }: Props): ReactElement {
  return (
    <AppModal label="Get help now" onClose={onClose}>
      <Sheet title="You can talk to someone" toastOutlet={<ModalToastOutlet />} onClose={onClose}>
        <HelpBlock startsWithCountryPicker={startsWithCountryPicker} />
      </Sheet>
    </AppModal>
  );
}

export function HelpButton({ hasIcon = true }: { hasIcon?: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Get help"
        icon={hasIcon ? 'lifebuoy' : undefined}
        variant="tonal"
        tone="help"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <HelpSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
