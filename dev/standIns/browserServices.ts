import { links as deviceLinks } from '../../src/device/links';
import type { Clipboard, ExportFiles, Links, Sharing } from '../../src/services/services';

export const clipboard: Clipboard = {
  // The browser rejects when the page lacks focus or permission. A phone's clipboard cannot fail.
  copyText: text => navigator.clipboard.writeText(text).catch(() => undefined),
};

export function createLinks({ hasMailApp }: { hasMailApp: boolean }): Links {
  const canDial = navigator.userAgent.includes('Mobi');
  const isSupportedByProtocol: Record<string, boolean> = {
    'https:': true,
    'mailto:': hasMailApp,
    'sms:': canDial,
    'tel:': canDial,
  };
  return {
    ...deviceLinks,
    openUrl: async url => {
      const { protocol } = new URL(url);
      if (!isSupportedByProtocol[protocol]) {
        throw new Error(`No handler for protocol "${protocol}"`);
      }
      await deviceLinks.openUrl(url);
    },
  };
}

let exportUrl = '';

export const exportFiles: ExportFiles = {
  writeFile: async (_fileName, contents) => {
    URL.revokeObjectURL(exportUrl);
    exportUrl = URL.createObjectURL(new Blob([contents], { type: 'application/json' }));
    return exportUrl;
  },
  removeFiles: async () => URL.revokeObjectURL(exportUrl),
};

export const sharing: Sharing = {
  shareText: async text => {
    try {
      await navigator.share({ text });
    } catch (error) {
      const isCancelled = error instanceof DOMException && error.name === 'AbortError';
      if (!isCancelled) {
        throw error;
      }
    }
  },
  shareJsonFile: async (uri, fileName) => {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
