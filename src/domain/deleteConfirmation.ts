/** Accepts full-width letters, any case and surrounding spaces. */
export function isDeleteConfirmation(text: string): boolean {
  return text.normalize('NFKC').trim().toUpperCase() === 'DELETE';
}
