import type { Connectivity } from '../services/services';

const TIMEOUT_MS = 5000;

export const connectivity: Connectivity = {
  isOnline: async uri => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      // Any status proves a connection. Some hosts answer HEAD with 403 or 405.
      await fetch(uri, { method: 'HEAD', credentials: 'omit', signal: controller.signal });
      return true;
    } catch {
      return false;
    } finally {
      clearTimeout(timer);
    }
  },
};
