import { create } from 'zustand';

import type { Tone } from '@/constants/theme';
import { getErrorMessage } from '@/services/api/errorMessages';
import { playErrorHaptic } from '@/services/haptics';
import type { AlertPayload } from '@/types/alerts';
import type { IconName } from '@/types/icons';

const MAX_VISIBLE_TOAST_COUNT = 2;

export interface ToastContent {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
  /** The alert that this toast presents, if any. */
  alert?: AlertPayload;
}

export interface VisibleToast extends ToastContent {
  id: number;
}

export const useToastStore = create<{ toasts: VisibleToast[] }>(() => ({ toasts: [] }));

let lastToastId = 0;

/** Replaces a visible toast that has the same title. */
export function showToast(content: ToastContent): void {
  lastToastId += 1;
  useToastStore.setState(({ toasts }) => {
    const otherToasts = toasts.filter((toast) => toast.title !== content.title);
    return {
      toasts: [...otherToasts, { ...content, id: lastToastId }].slice(-MAX_VISIBLE_TOAST_COUNT),
    };
  });
}

/** `action` completes "Connection needed to …". */
export function showErrorToast(error: unknown, action?: string): void {
  playErrorHaptic();
  showToast({ tone: 'danger', icon: 'alert-circle', title: getErrorMessage(error, action) });
}

export function dismissToasts(isMatch: (toast: VisibleToast) => boolean): void {
  const { toasts } = useToastStore.getState();
  if (toasts.some(isMatch)) {
    useToastStore.setState({ toasts: toasts.filter((toast) => !isMatch(toast)) });
  }
}

export function dismissToast(toastId: number): void {
  dismissToasts(({ id }) => id === toastId);
}
