import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { UNDO_TIMEOUT_MS } from '@/constants/couponRules';

const MESSAGE_ONLY_DURATION_MS = 2500;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface VisibleToast extends ToastContent {
  id: number;
  dismissToast: () => void;
}

interface ToastProviderProps {
  children: ReactNode;
}

const VisibleToastsContext = createContext<readonly VisibleToast[]>([]);
const ShowToastContext = createContext<((content: ToastContent) => void) | null>(null);

export function ToastProvider({ children }: ToastProviderProps) {
  const [visibleToasts, setVisibleToasts] = useState<readonly VisibleToast[]>([]);
  const lastIdRef = useRef(0);

  const showToast = useCallback((content: ToastContent) => {
    lastIdRef.current += 1;
    const id = lastIdRef.current;
    function dismissToast() {
      setVisibleToasts((toasts) => toasts.filter((toast) => toast.id !== id));
    }
    setVisibleToasts((toasts) => [...toasts, { ...content, id, dismissToast }]);
    setTimeout(dismissToast, content.action ? UNDO_TIMEOUT_MS : MESSAGE_ONLY_DURATION_MS);
    AccessibilityInfo.announceForAccessibility(content.message);
  }, []);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastsContext value={visibleToasts}>{children}</VisibleToastsContext>
    </ShowToastContext>
  );
}

export function useShowToast(): (content: ToastContent) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}

export function useVisibleToasts(): readonly VisibleToast[] {
  return use(VisibleToastsContext);
}
