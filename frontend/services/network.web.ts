export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => addEventListener(event, report));
  return () => events.forEach((event) => removeEventListener(event, report));
}
