const SESSION_KEY = 'session-token';

// Another tab signed in or out. Starting again keeps this one from showing or saving the last user's data.
addEventListener('storage', (event) => {
  if (event.key === SESSION_KEY) location.reload();
});

export async function readToken(key = SESSION_KEY): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function keepToken(token: string | null, key = SESSION_KEY): Promise<void> {
  if (token === null) localStorage.removeItem(key);
  else localStorage.setItem(key, token);
}
