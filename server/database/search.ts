/** A LIKE pattern for text that holds `part` anywhere, with its wildcards kept as text. */
export function containing(part: string): string {
  return `%${part.replace(/[\\%_]/g, '\\$&')}%`;
}
