import type { Attachment } from '@sidetowel/shared';
import { Card } from '../../components/Card';
import { FileRow } from '../../components/files/FileRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import type { QueryResult } from '../../components/QueryFallback';
import { SectionTitle } from '../../components/SectionTitle';
import { Spinner } from '../../components/Spinner';
import { Typography } from '../../components/Typography';
import { toApiError } from '../../services/api-error';

export function FilesSection({ attachments }: { attachments: Attachment[] }) {
  if (attachments.length === 0) return null;
  return (
    <>
      <SectionTitle title="Files" />
      <RowGroup>
        {attachments.map(file => (
          <FileRow key={file.id} file={file} />
        ))}
      </RowGroup>
    </>
  );
}

export function NotesSection({ notes }: { notes: string }) {
  if (notes === '') return null;
  return (
    <>
      <SectionTitle title="Notes" />
      <Card>
        <Typography selectable>{notes}</Typography>
      </Card>
    </>
  );
}

/** The loading or failed state of a record's history, while the rest of the screen stays readable. */
export function HistoryFallback({ query }: { query: QueryResult }) {
  if (!query.isError) return <Spinner />;
  return (
    <Notice
      message={`The history did not load. ${toApiError(query.error).message}`}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
