import { useState } from 'react';
import { useFilePicker } from '../../hooks/useFilePicker';
import type { FileSource } from '../../services/device';
import type { LocalFile } from '../../services/local-file';
import { ActionButton } from '../ActionButton';
import {
  CameraIcon,
  FileTextIcon,
  ImageIcon,
  PaperclipIcon,
  PlayIcon,
  VideoIcon,
  type LucideIcon,
} from '../icons';
import { MenuSheet } from '../sheets/MenuSheet';
import { PickErrorNotice } from './PickErrorNotice';

const SOURCE_ACTIONS: { source: FileSource; label: string; icon: LucideIcon }[] = [
  { source: 'photo_camera', label: 'Take a photo', icon: CameraIcon },
  { source: 'photo_library', label: 'Choose a photo', icon: ImageIcon },
  { source: 'documents', label: 'Choose a file', icon: FileTextIcon },
  { source: 'video_camera', label: 'Record a video', icon: VideoIcon },
  { source: 'video_library', label: 'Choose a video', icon: PlayIcon },
];

export function AddFileButton({ onPicked }: { onPicked(file: LocalFile): void }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { pickFile, pickError } = useFilePicker(onPicked);
  return (
    <>
      <PickErrorNotice error={pickError} />
      <ActionButton
        label="Add a photo, video or file"
        icon={PaperclipIcon}
        variant="secondary"
        size="small"
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title="Attach"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={SOURCE_ACTIONS.map(({ source, ...action }) => ({
          ...action,
          onPress: () => pickFile(source),
        }))}
      />
    </>
  );
}
