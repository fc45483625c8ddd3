import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createId } from '../domain/id';
import { createRequiredContext } from '../services/requiredContext';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export interface Toast extends ToastOptions {
  id: string;
}

interface ToastState {
  toasts: readonly Toast[];
  openModalCount: number;
}

interface ToastActions {
  showToast(options: ToastOptions): void;
  dismissToast(id: string): void;
  /** Dismisses the toast that has no action. */
  dismissMessage(): void;
  /** Counts a modal as open until the returned function is called. */
  registerModal(): () => void;
}

const [StateProvider, useToastState] = createRequiredContext<ToastState>('ToastState');
const [ActionsProvider, useToast] = createRequiredContext<ToastActions>('ToastActions');
export { useToast, useToastState };

function ToastTimer({ toast }: { toast: Toast }): null {
  const { dismissToast } = useToast();
  useEffect(() => {
    const duration = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => dismissToast(toast.id), duration);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);
  return null;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toasts, setToasts] = useState<readonly Toast[]>([]);
  const [openModalCount, setOpenModalCount] = useState(0);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: options => {
        const toast = { ...options, id: createId() };
        // A toast replaces only one of its own kind, so a message never removes a pending Undo.
        const isOtherKind = (other: Toast): boolean =>
          Boolean(other.action) !== Boolean(toast.action);
        setToasts(current => [...current.filter(isOtherKind), toast]);
        AccessibilityInfo.announceForAccessibility(toast.message);
      },
      dismissToast: id => setToasts(current => current.filter(toast => toast.id !== id)),
      dismissMessage: () => setToasts(current => current.filter(toast => toast.action)),
      registerModal: () => {
        setOpenModalCount(count => count + 1);
        return () => setOpenModalCount(count => count - 1);
      },
    }),
    [],
  );
  const state = useMemo(() => ({ toasts, openModalCount }), [toasts, openModalCount]);

  return (
    <ActionsProvider value={actions}>
      <StateProvider value={state}>{children}</StateProvider>
      {toasts.map(toast => (
        <ToastTimer key={toast.id} toast={toast} />
      ))}
    </ActionsProvider>
  );
}
