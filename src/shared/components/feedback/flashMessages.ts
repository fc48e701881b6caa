import { AccessibilityInfo } from 'react-native';
import { showMessage, type MessageOptions } from 'react-native-flash-message';

import { translateError } from '@/shared/i18n';

function flashMessage(options: MessageOptions): void {
  showMessage(options);
  // iOS has no live regions, so VoiceOver would not read the message.
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function showSuccess(message: string): void {
  flashMessage({ message, type: 'success' });
}

export function showInfo(message: string): void {
  flashMessage({ message, type: 'info' });
}

export function showErrorMessage(message: string): void {
  flashMessage({ message, type: 'danger', duration: 5000 });
}

/** Flash the translation of the API error `error`. */
export function showError(error: unknown): void {
  showErrorMessage(translateError(error));
}

/** Flash the error of the mutation `request`, or else `successMessage`. Resolves to its result. */
export async function showMutationResult<Result extends { error?: unknown }>(
  request: Promise<Result>,
  successMessage: string,
): Promise<Result> {
  const result = await request;
  if (result.error) showError(result.error);
  else showSuccess(successMessage);
  return result;
}
