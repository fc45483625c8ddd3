import type { ReactElement } from 'react';
import { IconButton, type IconButtonProps } from '../../components/common/IconButton';
import { useToast } from '../../contexts/ToastContext';
import { formatQuoteForSharing, type Quote } from '../../domain/content/quote';
import { useServices } from '../../services/ServicesContext';

export function ShareQuoteButton({
  quote,
  variant,
}: { quote: Quote } & Pick<IconButtonProps, 'variant'>): ReactElement {
  const { sharing, clipboard } = useServices();
  const { showToast } = useToast();

  async function shareQuote(): Promise<void> {
    const text = formatQuoteForSharing(quote);
    try {
      await sharing.shareText(text);
    } catch {
      clipboard.copyText(text);
      showToast({ message: 'Sharing didn’t open, so the quote was copied.' });
    }
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label="Share quote"
      variant={variant}
      onPress={shareQuote}
    />
  );
}
