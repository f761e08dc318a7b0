export function LiveConnection(): null {
  return null;
}
