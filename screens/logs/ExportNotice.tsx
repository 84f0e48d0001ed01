import { formatFileSize } from '../../components/files/file-size';
import { FileTextIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import type { ExportState } from './useLogExport';

export function ExportNotice({ state, onRetry }: { state: ExportState; onRetry(): void }) {
  switch (state.status) {
    case 'idle':
      return null;
    case 'downloading':
      return (
        <Notice
          tone="brand"
          icon={FileTextIcon}
          message={
            state.byteCount === 0
              ? 'Preparing your file…'
              : `Preparing your file: ${formatFileSize(state.byteCount)} so far`
          }
        />
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          message={`The export did not finish, so nothing was shared. ${state.message}`}
          action={{ label: 'Export again', onPress: onRetry }}
        />
      );
  }
}
