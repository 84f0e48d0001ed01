import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ViewableFile } from '../../services/attachment-uri';
import { ActionButton } from '../ActionButton';
import { IconButton } from '../IconButton';
import { XIcon } from '../icons';
import { Typography } from '../Typography';
import { FileImage } from './FileImage';

interface PhotoViewerProps {
  file: ViewableFile;
  onClose(): void;
  /** Hands the photo to the system viewer, which can zoom, print and share. */
  onOpenExternally(): void;
}

export function PhotoViewer({ file, onClose, onOpenExternally }: PhotoViewerProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label="Photo viewer"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-linen" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center gap-2 py-3 pl-2 pr-page">
          <IconButton icon={XIcon} label="Close" onPress={onClose} />
          <Typography variant="bodyStrong" numberOfLines={1} className="flex-1">
            {file.name}
          </Typography>
          <ActionButton
            label="Zoom or share"
            variant="text"
            size="small"
            onPress={onOpenExternally}
          />
        </View>
        <FileImage file={file} variant="original" className="flex-1" />
      </View>
    </Modal>
  );
}
