/** What deleting a location removes, and what it leaves without any location. */
export interface LocationDeletionPreview {
  taskCount: number;
  runCount: number;
  equipmentCount: number;
  serviceCount: number;
  documentCount: number;
  fileCount: number;
  orphanedTemplateCount: number;
  orphanedMemberCount: number;
}
