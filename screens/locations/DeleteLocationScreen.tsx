import type { LocationDeletionPreview } from '@sidetowel/shared';
import pluralize from 'pluralize';
import { formatCount } from '../../components/format-count';
import { ConfirmNameScreen } from '../../components/forms/ConfirmNameScreen';
import { PaperclipIcon, RefrigeratorIcon, ScrollTextIcon } from '../../components/icons';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { joinDetails } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useSavedHandler } from '../../hooks/useSavedHandler';
import {
  useDeleteLocationMutation,
  usePreviewLocationDeletionQuery,
} from '../../store/endpoints/locations';

const TITLE = 'Delete location';

function describeCount(count: number, noun: string): string {
  return `${formatCount(count)} ${pluralize(noun, count)}`;
}

function listConsequences(preview: LocationDeletionPreview) {
  return [
    {
      icon: ScrollTextIcon,
      title: 'Tasks and logs',
      subtitle: joinDetails(
        describeCount(preview.taskCount, 'task'),
        describeCount(preview.runCount, 'log entry'),
      ),
    },
    {
      icon: RefrigeratorIcon,
      title: 'Equipment and services',
      subtitle: joinDetails(
        describeCount(preview.equipmentCount, 'unit'),
        describeCount(preview.serviceCount, 'service'),
      ),
    },
    {
      icon: PaperclipIcon,
      title: 'Documents, photos and files',
      subtitle: joinDetails(
        describeCount(preview.documentCount, 'document'),
        describeCount(preview.fileCount, 'file'),
      ),
    },
  ];
}

function OrphanedRecordsNotice({ preview }: { preview: LocationDeletionPreview }) {
  const { orphanedMemberCount, orphanedTemplateCount } = preview;
  const subjects = [
    orphanedMemberCount > 0 && describeCount(orphanedMemberCount, 'team member'),
    orphanedTemplateCount > 0 && describeCount(orphanedTemplateCount, 'template'),
  ].filter(Boolean);
  if (subjects.length === 0) return null;
  return (
    <Notice
      message={`${subjects.join(' and ')} will stay, with no location until you choose another.`}
    />
  );
}

export function DeleteLocationScreen() {
  const navigation = useAppNavigation();
  const { locationId, name } = useRouteParams<'DeleteLocation'>();
  const query = usePreviewLocationDeletionQuery(locationId);
  const [deleteLocation] = useDeleteLocationMutation();
  const handleDeleted = useSavedHandler<void>('Location deleted', () =>
    navigation.popTo('Locations'),
  );

  // After a failed refresh, cached counts could understate what is deleted.
  if (!query.currentData || query.isError) {
    return <FallbackScreen title={TITLE} subtitle={name} query={query} />;
  }
  return (
    <ConfirmNameScreen
      title={TITLE}
      name={name}
      consequences={listConsequences(query.currentData)}
      onConfirm={input => deleteLocation({ id: locationId, ...input }).unwrap()}
      onDeleted={handleDeleted}
    >
      <OrphanedRecordsNotice preview={query.currentData} />
    </ConfirmNameScreen>
  );
}
