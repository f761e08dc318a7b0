const KEY = 'session-token';

// Another tab signed in or out. Starting again keeps this one from showing or saving the last user's data.
addEventListener('storage', (event) => {
  if (event.key === KEY) location.reload();
});

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function keepToken(token: string | null): Promise<void> {
  if (token === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, token);
}
