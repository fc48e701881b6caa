import { Text } from '@/shared/components';

/** The error of a half-width field, shown under its whole row. */
export function ErrorLine({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="errorText" className="-mt-1.5">
      {message}
    </Text>
  );
}
