import type { SyncState } from '../../services/sync/queued-run';
import { Badge, type BadgeProps } from '../Badge';
import { CloudAlertIcon, CloudCheckIcon, RefreshCwIcon } from '../icons';

const SYNC_BADGES: Record<SyncState, BadgeProps> = {
  local: { label: 'Pending sync', tone: 'warn', icon: RefreshCwIcon },
  failed: { label: 'Sync failed', tone: 'danger', icon: CloudAlertIcon },
  refused: { label: 'Not accepted', tone: 'danger', icon: CloudAlertIcon },
  synced: { label: 'Synced', tone: 'safe', icon: CloudCheckIcon },
};

export function SyncBadge({ syncState }: { syncState: SyncState }) {
  return <Badge {...SYNC_BADGES[syncState]} />;
}
