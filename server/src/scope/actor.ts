import type { Access } from '@sidetowel/shared';

/** The user behind a request, read from the database on every request. */
export interface Actor extends Access {
  id: string;
  orgId: string;
  sessionId: string;
}
