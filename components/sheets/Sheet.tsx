import { useEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { XIcon } from '../icons';
import { Typography } from '../Typography';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** Called once the sheet is gone. iOS cannot present another sheet or a picker before then. */
  onClosed?(): void;
  children: ReactNode;
}

const HAS_DISMISS_EVENT = Platform.OS === 'ios';

/** A bottom sheet. Its content scrolls only if `children` is, or holds, a scroll view. */
export function Sheet({ title, isOpen, onClose, onClosed, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  const wasOpenRef = useRef(false);
  const [hasOpened, setHasOpened] = useState(isOpen);

  useEffect(() => {
    const wasOpen = wasOpenRef.current;
    wasOpenRef.current = isOpen;
    if (wasOpen && !isOpen && !HAS_DISMISS_EVENT) onClosed?.();
  }, [isOpen, onClosed]);

  // Most sheets are never opened. One that has been stays mounted, to receive `onDismiss`.
  if (isOpen && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={HAS_DISMISS_EVENT ? onClosed : undefined}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-scrim opacity-50"
      />
      <View className="pointer-events-none grow" style={{ minHeight: top + SIZES.target }} />
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-column shrink self-center">
        <View
          className="shrink gap-3 rounded-t-sheet bg-linen px-page pt-3"
          style={{ paddingBottom: Math.max(bottom, SIZES.page) }}
        >
          <View className="-mb-1 -mr-3 flex-row items-center">
            <Typography variant="heading" role="heading" className="flex-1 py-2" numberOfLines={3}>
              {title}
            </Typography>
            <IconButton icon={XIcon} label="Close" color="steel" onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
