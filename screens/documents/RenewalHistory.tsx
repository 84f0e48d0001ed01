import { formatDate, type DocumentRenewal } from '@sidetowel/shared';
import { FileRow } from '../../components/files/FileRow';
import { HistoryIcon } from '../../components/icons';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';

export function RenewalHistory({ renewals }: { renewals: DocumentRenewal[] }) {
  if (renewals.length === 0) return null;
  return (
    <>
      <SectionTitle title="Earlier versions" />
      {renewals.map(({ id, previousExpiresAt, renewedOn, recordedByName, attachments }) => (
        <RowGroup key={id}>
          <ListRow
            icon={HistoryIcon}
            tone="neutral"
            title={`Until ${formatDate(previousExpiresAt, 'withYear')}`}
            subtitle={`Renewed ${formatDate(renewedOn, 'withYear')} by ${recordedByName}`}
          />
          {attachments.map(file => (
            <FileRow key={file.id} file={file} />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
