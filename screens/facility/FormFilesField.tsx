import { MAX_ATTACHMENTS } from '@sidetowel/shared';
import { useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { AddFileButton } from '../../components/files/AddFileButton';
import { FileRow } from '../../components/files/FileRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ErrorText, Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { useFormField } from '../../hooks/useFormField';
import { useServices } from '../../hooks/useServices';
import type { ViewableFile } from '../../services/attachment-uri';
import { deleteLocalFiles, type LocalFile } from '../../services/local-file';

/** Edits the form's `files`. The local copies of picked files are deleted when the form closes. */
export function FormFilesField({ label }: { label: string }) {
  const { device } = useServices();
  const { isSubmitting } = useFormikContext();
  const { value: files, setValue: setFiles } = useFormField<ViewableFile[]>('files');
  const { error } = useFormField('attachmentIds');
  const pickedFilesRef = useRef<LocalFile[]>([]);
  const isFull = files.length >= MAX_ATTACHMENTS;

  useEffect(() => {
    const pickedFiles = pickedFilesRef.current;
    return () => void deleteLocalFiles(device.files, pickedFiles);
  }, [device]);

  function addFile(file: LocalFile) {
    pickedFilesRef.current.push(file);
    setFiles([...files, file]);
  }

  const removeFile = (id: string) => setFiles(files.filter(file => file.id !== id));

  return (
    <View className="gap-2">
      <Typography variant="label" color="steel">
        {label}
      </Typography>
      <RowGroup>
        {files.map(file => (
          <FileRow
            key={file.id}
            file={file}
            onRemove={isSubmitting ? undefined : () => removeFile(file.id)}
          />
        ))}
      </RowGroup>
      {error ? <ErrorText message={error} /> : null}
      {isFull && (
        <Notice message={`The limit is ${MAX_ATTACHMENTS} files. Remove one to add another.`} />
      )}
      {!isFull && !isSubmitting && <AddFileButton onPicked={addFile} />}
    </View>
  );
}
