export const MEGABYTE = 1024 * 1024;

export const ATTACHMENT_KINDS = ['photo', 'file', 'video'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const ATTACHMENT_LIMITS: Record<
  AttachmentKind,
  { maxMegabytes: number; mimeTypes: string[]; typeNames: string }
> = {
  photo: { maxMegabytes: 10, mimeTypes: IMAGE_MIME_TYPES, typeNames: 'JPEG, PNG or WebP' },
  file: {
    maxMegabytes: 20,
    mimeTypes: ['application/pdf', ...IMAGE_MIME_TYPES],
    typeNames: 'PDF, JPEG, PNG or WebP',
  },
  video: { maxMegabytes: 50, mimeTypes: ['video/mp4', 'video/quicktime'], typeNames: 'MP4 or MOV' },
};

/** The first kind that accepts `mime`, so an image counts as a photo. */
export function getDefaultAttachmentKind(mime: string): AttachmentKind {
  return ATTACHMENT_KINDS.find(kind => ATTACHMENT_LIMITS[kind].mimeTypes.includes(mime)) ?? 'file';
}

/** Checked by the phone before an upload and by the server after it. */
export function findAttachmentError({
  kind,
  mime,
  size,
}: {
  kind: AttachmentKind;
  mime: string;
  size: number;
}): string | null {
  const { maxMegabytes, mimeTypes, typeNames } = ATTACHMENT_LIMITS[kind];
  if (!mimeTypes.includes(mime)) return `This type of ${kind} cannot be attached. Use ${typeNames}`;
  if (size > maxMegabytes * MEGABYTE)
    return `This ${kind} is too large. The limit is ${maxMegabytes} MB`;
  return null;
}
