import {
  DOCUMENT_STATUS_LABELS,
  formatDate,
  getDocumentStatus,
  type CalendarDate,
  type RenewableDocument,
} from '@sidetowel/shared';
import { Badge } from '../../components/Badge';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { useAppNavigation } from '../../hooks/useNavigation';
import { RowCaption } from '../facility/RowCaption';
import {
  describeRemainingTime,
  DOCUMENT_KIND_ICONS,
  DOCUMENT_STATUS_TONES,
} from './document-display';

interface DocumentRowProps {
  document: RenewableDocument;
  today: CalendarDate;
  locationName?: string;
}

export function DocumentRow({ document, today, locationName }: DocumentRowProps) {
  const navigation = useAppNavigation();
  const status = getDocumentStatus(document, today);
  const tone = DOCUMENT_STATUS_TONES[status];
  const expiryText =
    status === 'valid'
      ? `Until ${formatDate(document.expiresAt, 'withYear')}`
      : describeRemainingTime(document.expiresAt, today);
  return (
    <ListRow
      title={document.name}
      titleLineCount={2}
      subtitle={joinDetails(document.holderName, expiryText)}
      icon={DOCUMENT_KIND_ICONS[document.kind]}
      tone={tone}
      badge={<Badge label={DOCUMENT_STATUS_LABELS[status]} tone={tone} />}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    >
      <RowCaption text={locationName} />
    </ListRow>
  );
}
