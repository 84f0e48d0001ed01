import { IMAGE_MIME_TYPES, PENDING_PHOTO_LABEL } from '@sidetowel/shared';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import type { ApiError } from '../../services/api-error';
import type { AppServices } from '../../services/app-services';
import { resolveFileUri, type ViewableFile } from '../../services/attachment-uri';
import { IconButton } from '../IconButton';
import { ClockIcon, FileTextIcon, PlayIcon, XIcon } from '../icons';
import { joinDetails, ListRow } from '../lists/ListRow';
import { Spinner } from '../Spinner';
import { formatFileSize } from './file-size';
import { FileImage } from './FileImage';
import { PhotoViewer } from './PhotoViewer';

const NO_VIEWER_ERROR: ApiError = {
  status: null,
  message: 'No app on this device can open this file.',
};

async function openInSystemViewer(services: AppServices, file: ViewableFile): Promise<void> {
  const uri = await resolveFileUri(services, file, 'original');
  await services.device.viewFile({ uri, name: file.name, mime: file.mime }).catch(() => {
    throw NO_VIEWER_ERROR;
  });
}

interface FileRowProps {
  file: ViewableFile;
  /** Defaults to the file's name. */
  title?: string;
  onRemove?(): void;
}

/** One attachment. A photo opens full screen, and any other file in the system's viewer. */
export function FileRow({ file, title = file.name, onRemove }: FileRowProps) {
  const services = useServices();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [openExternally, isOpening] = useAsyncAction(async () => {
    try {
      await openInSystemViewer(services, file);
    } catch (error) {
      // The photo viewer is a Modal, which would cover the error toast.
      setIsViewerOpen(false);
      throw error;
    }
  });

  if ('received' in file && !file.received) {
    // A pending file has no name or MIME type yet, so only a photo item's answer has a title.
    return (
      <ListRow
        icon={ClockIcon}
        tone="warn"
        title={title || 'Attachment'}
        subtitle={title ? PENDING_PHOTO_LABEL : 'File not received yet'}
      />
    );
  }

  const isImage = IMAGE_MIME_TYPES.includes(file.mime);
  const isPdf = file.mime === 'application/pdf';
  const typeName = isImage ? 'Photo' : isPdf ? 'PDF' : 'Video';
  return (
    <>
      <ListRow
        title={title}
        titleLineCount={1}
        subtitle={joinDetails(typeName, formatFileSize(file.size))}
        icon={isPdf ? FileTextIcon : PlayIcon}
        leading={
          isImage ? (
            <FileImage
              file={file}
              variant="thumbnail"
              className="h-11 w-11 rounded-input bg-flour"
            />
          ) : undefined
        }
        trailing={isOpening ? <Spinner /> : undefined}
        accessory={
          onRemove && (
            <IconButton
              icon={XIcon}
              label={`Remove ${file.name}`}
              color="steel"
              onPress={onRemove}
            />
          )
        }
        aria-label={`Open ${title}`}
        onPress={isImage ? () => setIsViewerOpen(true) : openExternally}
      />
      {isViewerOpen && (
        <PhotoViewer
          file={file}
          onClose={() => setIsViewerOpen(false)}
          onOpenExternally={openExternally}
        />
      )}
    </>
  );
}
