import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';
import { ApiError } from './apiError';
import { getErrorMessage } from './errorMessages';
import { reportIfUnexpected } from './unexpectedErrors';

const TOAST_DURATIONS_MS = { success: 2500, danger: 5000 };

export function showToast(message: string, type: 'success' | 'danger' = 'success'): void {
  showMessage({ message, type, duration: TOAST_DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  hideMessage();
}

export function showErrorToast(error: unknown): void {
  // A 401 ends the session, which has its own message.
  if (error instanceof ApiError && error.status === 401) {
    return;
  }
  reportIfUnexpected(error, 'action');
  showToast(getErrorMessage(error), 'danger');
}
