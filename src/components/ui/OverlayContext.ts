import { createContext, use, type Context } from 'react';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface Toast {
  show(message: string): void;
  /** Words a thrown value through its error code. */
  showError(error: unknown): void;
}

export interface OverlayActions {
  confirm(options: ConfirmOptions): Promise<boolean>;
  toast: Toast;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

export type ToastContent = { message: string } | { error: unknown };

export interface OverlayState {
  activeHostId: string | undefined;
  confirmation: (ConfirmOptions & { settle(isConfirmed: boolean): void }) | null;
  toastContent: ToastContent | null;
}

export const OverlayActionsContext = createContext<OverlayActions | null>(null);
export const OverlayStateContext = createContext<OverlayState | null>(null);

export function useOverlayContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) {
    throw new Error('UI kit components require a UiProvider ancestor');
  }
  return value;
}

export function useConfirm(): OverlayActions['confirm'] {
  return useOverlayContext(OverlayActionsContext).confirm;
}

export function useToast(): Toast {
  return useOverlayContext(OverlayActionsContext).toast;
}
