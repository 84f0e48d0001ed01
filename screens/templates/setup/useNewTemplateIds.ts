import type { Template } from '@sidetowel/shared';
import { useRef } from 'react';
import { useServices } from '../../../hooks/useServices';

/**
 * Returns a function that gives a starter the same template id until `templates` has that id. The
 * server then refuses a retry of a request that timed out and was stored after the list was read.
 */
export function useNewTemplateIds() {
  const { device } = useServices();
  const idsByStarterRef = useRef(new Map<string, string>());

  return function getNewTemplateId(starterId: string, templates: Template[]): string {
    const previousId = idsByStarterRef.current.get(starterId);
    if (previousId && !templates.some(({ id }) => id === previousId)) return previousId;
    const newId = device.createUuid();
    idsByStarterRef.current.set(starterId, newId);
    return newId;
  };
}
