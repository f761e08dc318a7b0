import { authApi } from '@agency/core/accounts/api';
import { send } from './http';
import { keepToken, readToken } from './token';

async function endedTokens(): Promise<string[]> {
  return (await readToken('ended-tokens'))?.split(' ') ?? [];
}

function keepEnded(tokens: string[]): Promise<void> {
  return keepToken(tokens.join(' ') || null, 'ended-tokens');
}

/** Tells the server of each session that was ended while it could not be reached. */
export async function reportEndedSessions(): Promise<void> {
  for (const token of await endedTokens()) {
    const outcome = await send(authApi.logout, {}, { token, membershipId: null });
    if (!outcome.ok && outcome.error.code !== 'unauthorized') return;
    await keepEnded((await endedTokens()).filter((other) => other !== token));
  }
}

/** The token is kept for this purpose alone, through restarts, until the server has ended its session. */
export async function endSession(token: string): Promise<void> {
  await keepEnded([...(await endedTokens()), token]);
  await reportEndedSessions();
}
