import type { CalendarDate, LogFilters } from '@sidetowel/shared';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { toApiError } from '../../services/api-error';
import { API_PATHS } from '../../services/api-paths';

export type ExportState =
  | { status: 'idle' }
  | { status: 'downloading'; byteCount: number }
  | { status: 'failed'; message: string };

/** Downloads the CSV for `filters`, and opens the share sheet only after a complete download. */
export function useLogExport(filters: LogFilters, today: CalendarDate) {
  const { client, device } = useServices();
  const [exportState, setExportState] = useState<ExportState>({ status: 'idle' });

  const [exportLogs] = useAsyncAction(async () => {
    const fileName = `sidetowel-logs-${today}.csv`;
    const reportProgress = (byteCount: number) =>
      setExportState({ status: 'downloading', byteCount });
    reportProgress(0);
    try {
      // A download is saved unread, so a Wi-Fi login page's 200 would be shared as the file.
      await client.sendRequest({ url: API_PATHS.health });
      const uri = await client.downloadFile(
        { url: API_PATHS.logsExport, params: filters },
        { fileName, onProgress: reportProgress },
      );
      setExportState({ status: 'idle' });
      await device.shareFile({ uri, name: fileName, mime: 'text/csv' });
    } catch (error) {
      setExportState({ status: 'failed', message: toApiError(error).message });
    }
  });

  return { exportState, exportLogs };
}
