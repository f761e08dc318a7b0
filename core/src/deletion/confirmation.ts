function comparable(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Whether the typed text is the agency's name. Only differences that cannot be seen are forgiven. */
export function confirmsName(typed: string, name: string): boolean {
  return comparable(typed) === comparable(name);
}
