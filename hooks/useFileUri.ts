import { useEffect, useState } from 'react';
import { resolveFileUri, type FileVariant, type ViewableFile } from '../services/attachment-uri';
import { useIsOnline } from './useQueuedRuns';
import { useServices } from './useServices';

/** Undefined while loading, and null when the file could not be fetched. Retries on reconnect. */
export function useFileUri(file: ViewableFile, variant: FileVariant): string | null | undefined {
  const services = useServices();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ fileId: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void resolveFileUri(services, file, variant)
      .catch(() => null)
      .then(uri => isCurrent && setResult({ fileId: file.id, uri }));
    return () => {
      isCurrent = false;
    };
  }, [services, file, variant, isOnline]);

  return result?.fileId === file.id ? result.uri : undefined;
}
