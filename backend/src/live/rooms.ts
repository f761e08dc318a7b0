/** Records go to a room that names both membership and session, so ending either leaves it nothing to hear. */
export function roomOf(membershipId: string, sessionId: string): string {
  return `${membershipId} ${sessionId}`;
}

/** For `scope:changed`, which must also reach a membership or session that has just ended. */
export function scopeRoomOf(membershipOrSessionId: string): string {
  return `scope ${membershipOrSessionId}`;
}

/** The prefix keeps a caller from naming any other room as their own socket. */
export function socketRoomOf(socketId: string): string {
  return `socket ${socketId}`;
}
