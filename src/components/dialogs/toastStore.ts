import { AccessibilityInfo } from 'react-native';

const SUCCESS_DURATION_MS = 4000;
/** For a toast that the user must read or can act on. */
const LONG_DURATION_MS = 10000;

interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

// A modal window covers the root host, so each one mounts its own. The toast is kept outside of
// the hosts, so that a toast shown by a closing sheet moves to the host below instead of vanishing.
const hostListeners = new Map<string, () => void>();
let currentToast: Toast | null = null;
let hideTimer: ReturnType<typeof setTimeout> | undefined;

function notifyHosts(): void {
  hostListeners.forEach((listener) => listener());
}

export function hideToast(): void {
  clearTimeout(hideTimer);
  currentToast = null;
  notifyHosts();
}

export function showToast(toast: Toast): void {
  clearTimeout(hideTimer);
  const isPlainSuccess = (toast.tone ?? 'success') === 'success' && !toast.action;
  hideTimer = setTimeout(hideToast, isPlainSuccess ? SUCCESS_DURATION_MS : LONG_DURATION_MS);
  currentToast = toast;
  AccessibilityInfo.announceForAccessibility(toast.message);
  notifyHosts();
}

export function subscribeHost(hostId: string, listener: () => void): () => void {
  hostListeners.set(hostId, listener);
  notifyHosts();
  return () => {
    hostListeners.delete(hostId);
    if (hostListeners.size === 0) hideToast();
    notifyHosts();
  };
}

/** Returns the current toast for the host that mounted last, and null for the others. */
export function getHostToast(hostId: string): Toast | null {
  return [...hostListeners.keys()].pop() === hostId ? currentToast : null;
}
