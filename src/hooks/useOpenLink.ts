import { useToast } from '../contexts/ToastContext';
import { useServices } from '../services/ServicesContext';

interface LinkFallback {
  /** The number or address to copy. */
  text: string;
  /** The start of the toast's sentence, such as "This device can’t make calls". */
  reason: string;
}

/** Returns a function that opens `url`, or copies the fallback text when no app handles it. */
export function useOpenLink(): (url: string, fallback?: LinkFallback) => Promise<void> {
  const { links, clipboard } = useServices();
  const { showToast } = useToast();
  return async (url, { text, reason } = { text: url, reason: 'No browser was found' }) => {
    try {
      await links.openUrl(url);
    } catch {
      clipboard.copyText(text);
      showToast({ message: `${reason}, so ${text} was copied.` });
    }
  };
}
