import type { SyncProblem } from '@agency/core/portal/api';

export interface ConnectionRow {
  agencyId: string;
  /** New with each authorisation, so that a pull under an older one cannot write. */
  id: string;
  /** Sealed JSON. */
  tokens: string;
  problem: SyncProblem | null;
  /** Failed pulls in a row. */
  failures: number;
  fullPullAt: string | null;
  /** Refresh is refused until then. */
  refreshAt: string | null;
}

export interface PortalTables {
  portalConnections: ConnectionRow;
  /** Consent pages that were handed out. `state` is hashed and `verifier` sealed. */
  portalAuthorizations: {
    agencyId: string;
    state: string;
    verifier: string;
    returnUrl: string;
    expiresAt: string;
  };
  uploadKeys: {
    agencyId: string;
    hash: string;
    createdAt: string;
    lastUsedAt: string | null;
    /** JSON, a `RefusedUpload`. */
    refusal: string | null;
  };
}
