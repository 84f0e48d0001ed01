import { getAttachmentUrl, type Attachment } from '@sidetowel/shared';
import type { AttachmentEntity } from './entities/attachment.entity';

export function toAttachment({
  id,
  ownerType,
  ownerId,
  storageKey,
  name,
  mime,
  size,
}: AttachmentEntity): Attachment {
  return {
    id,
    ownerType,
    ownerId,
    url: getAttachmentUrl(id),
    received: storageKey !== null,
    name,
    mime,
    size,
  };
}

export function filterByOwner(attachments: Attachment[], ownerId: string): Attachment[] {
  return attachments.filter(attachment => attachment.ownerId === ownerId);
}
