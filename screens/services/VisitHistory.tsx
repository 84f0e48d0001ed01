import { canManage, formatDate, type ServiceVisit } from '@sidetowel/shared';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { FileRow } from '../../components/files/FileRow';
import { IconButton } from '../../components/IconButton';
import { CheckIcon, TrashIcon } from '../../components/icons';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useUser } from '../../hooks/useUser';
import { useDeleteServiceVisitMutation } from '../../store/endpoints/services';
import { RowCaption } from '../facility/RowCaption';

const COLLAPSED_VISIT_COUNT = 5;

function VisitCard({ visit }: { visit: ServiceVisit }) {
  const canRemove = canManage(useUser());
  const [deleteVisit] = useDeleteServiceVisitMutation();
  const dateText = formatDate(visit.date, 'withYear');

  const [confirmRemoval] = useConfirmedAction({
    title: `Remove the visit of ${dateText}?`,
    message: 'Its files are deleted, and the due date is worked out again without it.',
    confirmLabel: 'Remove',
    successMessage: 'Visit removed',
    action: () => deleteVisit(visit).unwrap(),
  });

  return (
    <RowGroup>
      <ListRow
        icon={CheckIcon}
        tone="safe"
        title={dateText}
        subtitle={`Recorded by ${visit.recordedByName}`}
        accessory={
          canRemove && (
            <IconButton
              icon={TrashIcon}
              label={`Remove the visit of ${dateText}`}
              color="steel"
              onPress={confirmRemoval}
            />
          )
        }
      >
        <RowCaption text={visit.vendorName} />
      </ListRow>
      {visit.attachments.map(file => (
        <FileRow key={file.id} file={file} />
      ))}
    </RowGroup>
  );
}

export function VisitHistory({ visits }: { visits: ServiceVisit[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (visits.length === 0)
    return <Notice message="Each visit that is marked done is kept here with its certificate." />;

  const shownVisits = isExpanded ? visits : visits.slice(0, COLLAPSED_VISIT_COUNT);
  return (
    <>
      {shownVisits.map(visit => (
        <VisitCard key={visit.id} visit={visit} />
      ))}
      {shownVisits.length < visits.length && (
        <ActionButton
          label={`Show all ${visits.length} visits`}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
