/** Joins the parts that are there: `Install · Toyota Hilux`. */
export function dotted(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
