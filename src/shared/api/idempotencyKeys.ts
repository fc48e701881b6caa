import { randomUUID } from 'expo-crypto';

const unresolvedKeys = new Map<string, string>();

/**
 * Returns the Idempotency-Key for a POST. An identical request gets the same key until `release`
 * is called, so a retry after a timeout creates nothing twice.
 */
export function acquireIdempotencyKey(
  url: string,
  body: unknown,
): { key: string; release: () => void } {
  // FormData cannot be compared, so each upload is a request of its own.
  if (body instanceof FormData) {
    return { key: randomUUID(), release: () => undefined };
  }
  const fingerprint = JSON.stringify([url, body]);
  const key = unresolvedKeys.get(fingerprint) ?? randomUUID();
  unresolvedKeys.set(fingerprint, key);
  return { key, release: () => unresolvedKeys.delete(fingerprint) };
}
