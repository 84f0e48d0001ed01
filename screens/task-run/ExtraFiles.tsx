import { MAX_ATTACHMENTS } from '@sidetowel/shared';
import { memo } from 'react';
import { AddFileButton } from '../../components/files/AddFileButton';
import { FileRow } from '../../components/files/FileRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { LocalFile } from '../../services/local-file';
import type { RunFlow } from './useRunFlow';

interface ExtraFilesProps extends Pick<RunFlow, 'updateDraft'> {
  files: LocalFile[];
}

/** The photos, videos and files that belong to the run as a whole. */
export const ExtraFiles = memo(function ExtraFiles({ files, updateDraft }: ExtraFilesProps) {
  return (
    <>
      <RowGroup>
        {files.map(file => (
          <FileRow
            key={file.id}
            file={file}
            onRemove={() => updateDraft({ extraFiles: files.filter(other => other !== file) })}
          />
        ))}
      </RowGroup>
      {files.length < MAX_ATTACHMENTS && (
        <AddFileButton onPicked={file => updateDraft({ extraFiles: [...files, file] })} />
      )}
    </>
  );
});
