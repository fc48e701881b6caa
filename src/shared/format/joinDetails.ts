/** Join the non-empty `parts` with a middle dot: `Artificial · 1.2 km`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
