import type { Attachment } from '@sidetowel/shared';

export function filterByOwner(attachments: Attachment[], ownerId: string): Attachment[] {
  return attachments.filter(attachment => attachment.ownerId === ownerId);
}
