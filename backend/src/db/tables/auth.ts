import type { LinkPurpose } from '@agency/core/accounts/api';
import type { Language } from '@agency/core/text/languages';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string | null;
  displayName: string;
  locale: Language;
  timeZone: string;
  briefingTime: string;
  confirmedAt: string | null;
  /** The last confirmation link could not be sent. */
  mailFailedAt: string | null;
  /** A link proved the address before it was confirmed, and no password has been set since. */
  passwordDroppedAt: string | null;
  createdAt: string;
}

export interface AuthTables {
  users: UserRow;
  sessions: {
    id: string;
    userId: string;
    /** Until then, this magic-link session may set a password without knowing the old one. */
    mayResetUntil: string | null;
    expiresAt: string;
  };
  mailLinks: {
    tokenHash: string;
    purpose: LinkPurpose;
    email: string;
    locale: Language;
    expiresAt: string;
  };
}
