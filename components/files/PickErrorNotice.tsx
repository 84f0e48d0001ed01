import type { PickError } from '../../hooks/useFilePicker';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice';

export function PickErrorNotice({ error }: { error: PickError | null }) {
  const { links } = useServices().device;
  if (!error) return null;
  const settingsAction = { label: 'Open Settings', onPress: () => links.openAppSettings() };
  return (
    <Notice
      tone="danger"
      message={error.message}
      action={error.isPermissionDenied ? settingsAction : undefined}
    />
  );
}
