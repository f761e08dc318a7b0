import { getRandomValues } from 'expo-crypto';

/** Version 4. A browser offers `randomUUID` only over HTTPS, which a laptop on the office network lacks. */
export function newUuid(): string {
  const hex = Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
