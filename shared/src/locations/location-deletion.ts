import { z } from 'zod';
import { createRequiredTextSchema, MAX_NAME_LENGTH } from '../common';

/** What deleting a location removes, and what it leaves without any location. */
export interface LocationDeletionPreview {
  taskCount: number;
  runCount: number;
  equipmentCount: number;
  fileCount: number;
  orphanedTemplateCount: number;
  orphanedMemberCount: number;
}

export const deleteLocationSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Type the name of this location'),
});
export type DeleteLocationInput = z.output<typeof deleteLocationSchema>;
