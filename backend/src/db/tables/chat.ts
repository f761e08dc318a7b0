import type { ReadMark } from '@agency/core/chat/threads';

export interface ChatTables {
  /** Made on first use. The id is the creator's, or the agency's for the Team channel. */
  threads: {
    id: string;
    agencyId: string;
    creatorId: string | null;
    /** The position of the newest message. */
    newest: number;
    messengerLink: string | null;
  };
  messages: {
    id: string;
    agencyId: string;
    threadId: string;
    position: number;
    /** A membership. */
    senderId: string;
    clientId: string;
    body: string;
    /** When it was written. Only `position` gives the order. */
    sentAt: string;
  };
  readMarks: ReadMark & { agencyId: string; threadId: string; memberId: string };
}
