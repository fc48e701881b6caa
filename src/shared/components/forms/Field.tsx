import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';

export type FieldProps = {
  label: string;
  /** Shown at the right end of the label's line. */
  detail?: string;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  error?: string;
  className?: string;
};

/** The label above and the error below any form control. */
export function Field({
  label,
  detail,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }) {
  const message = error || hint;
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row justify-between gap-3">
        <Text variant="small" weight="medium" className="shrink">
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="secondary" className="shrink text-right">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      {message ? (
        <Text
          variant="small"
          color={error ? 'errorText' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}
