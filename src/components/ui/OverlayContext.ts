import { createContext, use, type Context } from 'react';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface OverlayActions {
  confirm(options: ConfirmOptions): Promise<boolean>;
  showToast(content: ToastContent): void;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

export interface ToastContent {
  message: string;
  isError: boolean;
}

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
