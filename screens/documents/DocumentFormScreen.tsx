import {
  createDocumentSchema,
  DEFAULT_REMIND_DAYS_BEFORE,
  DOCUMENT_KIND_LABELS,
  DOCUMENT_KINDS,
  type DocumentKind,
  type RenewableDocument,
} from '@sidetowel/shared';
import { FormDateTimeField } from '../../components/forms/FormDateTimeField';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { BellIcon } from '../../components/icons';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { useDefaultLocationId } from '../../hooks/useDefaultLocationId';
import { useRouteParams } from '../../hooks/useNavigation';
import {
  useCreateDocumentMutation,
  useUpdateDocumentMutation,
} from '../../store/endpoints/documents';
import { FormLocationField } from '../facility/FormLocationField';
import { RecordFormScreen } from '../facility/RecordFormScreen';
import { useLocalToday } from '../facility/useLocalToday';
import { useRecordForm } from '../facility/useRecordForm';
import {
  describeRemainingTime,
  describeReminderLead,
  DOCUMENT_KIND_ICONS,
} from './document-display';
import { HolderFields } from './HolderFields';
import { useDocumentRecord } from './useDocumentRecord';

const KIND_OPTIONS = DOCUMENT_KINDS.map(kind => ({
  value: kind,
  label: DOCUMENT_KIND_LABELS[kind],
  icon: DOCUMENT_KIND_ICONS[kind],
}));

const NAME_PLACEHOLDERS: Record<DocumentKind, string> = {
  food_handler: DOCUMENT_KIND_LABELS.food_handler,
  license: 'Such as “Health permit”',
  other: 'Such as “Liability insurance”',
};

const COMMON_LEAD_DAYS = [7, 14, 30, 60, 90, 180];

function listLeadOptions(savedDayCount: number) {
  return [...new Set([...COMMON_LEAD_DAYS, savedDayCount])]
    .sort((a, b) => a - b)
    .map(dayCount => ({ value: dayCount, label: describeReminderLead(dayCount) }));
}

function DocumentForm({ document }: { document: RenewableDocument | undefined }) {
  const params = useRouteParams<'DocumentForm'>();
  const defaultLocationId = useDefaultLocationId();
  const getToday = useLocalToday();
  const [createDocument] = useCreateDocumentMutation();
  const [updateDocument] = useUpdateDocumentMutation();
  // A default name stays blank, so that it follows a change of kind.
  const hasCustomName = document && document.name !== DOCUMENT_KIND_LABELS[document.kind];

  const form = useRecordForm({
    initialValues: {
      locationId: document?.locationId ?? defaultLocationId,
      kind: document?.kind ?? params.kind ?? 'food_handler',
      name: hasCustomName ? document.name : '',
      holderId: document?.holderId ?? null,
      holderName: document?.holderId ? '' : (document?.holderName ?? ''),
      expiresAt: document?.expiresAt ?? null,
      remindDaysBefore: document?.remindDaysBefore ?? DEFAULT_REMIND_DAYS_BEFORE,
      files: document?.attachments ?? [],
    },
    schema: createDocumentSchema,
    toInput: values => ({
      ...values,
      name: values.name.trim() || DOCUMENT_KIND_LABELS[values.kind],
      holderId: values.kind === 'license' ? null : values.holderId,
    }),
    save: (input, changes) =>
      (document ? updateDocument({ id: document.id, ...changes }) : createDocument(input)).unwrap(),
    successMessage: 'Document saved',
  });
  const { kind, locationId, expiresAt } = form.values;
  const today = getToday(locationId);

  return (
    <RecordFormScreen
      title={document ? 'Edit document' : 'Add document'}
      locationId={document?.locationId}
      form={form}
      filesLabel="Photo or scan"
      submitLabel="Save document"
    >
      {!document && <FormLocationField />}
      <FormSelectField
        name="kind"
        label="Kind"
        icon={DOCUMENT_KIND_ICONS[kind]}
        options={KIND_OPTIONS}
      />
      <FormTextField name="name" label="Document name" placeholder={NAME_PLACEHOLDERS[kind]} />
      {kind === 'license' ? (
        <FormTextField
          name="holderName"
          label="Issued to"
          placeholder="Optional"
          autoCapitalize="words"
        />
      ) : (
        <HolderFields document={document} />
      )}
      <FormDateTimeField
        name="expiresAt"
        label="Expiry date"
        hint={expiresAt ? describeRemainingTime(expiresAt, today) : 'As printed on the document'}
        mode="date"
        defaultValue={today}
      />
      <FormSelectField
        name="remindDaysBefore"
        label="Expiry warning"
        hint="A reminder goes out, and it shows as Expiring"
        icon={BellIcon}
        options={listLeadOptions(form.initialValues.remindDaysBefore)}
      />
    </RecordFormScreen>
  );
}

export function DocumentFormScreen() {
  const { documentId } = useRouteParams<'DocumentForm'>();
  const { query, document } = useDocumentRecord(documentId);
  if (documentId && !document) return <FallbackScreen title="Edit document" query={query} />;
  return <DocumentForm document={document} />;
}
