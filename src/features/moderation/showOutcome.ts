import { showError, showSuccess } from '@/shared/components';

/** Flash the mutation's error or `successMessage`. Resolves to true on success. */
export async function showOutcome(
  request: Promise<{ error?: unknown }>,
  successMessage: string,
): Promise<boolean> {
  const { error } = await request;
  if (error) showError(error);
  else showSuccess(successMessage);
  return !error;
}
