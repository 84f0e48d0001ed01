import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { InputScrollView } from '../../../components/layout/InputScrollView';
import { Sheet } from '../../../components/sheets/Sheet';
import { Typography } from '../../../components/Typography';

interface DraftSheetProps {
  title: string;
  hasChanges: boolean;
  onClose(): void;
  /** Buttons that stay above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet with inputs. It asks before losing changes inside itself, since iOS shows one sheet at a time. */
export function DraftSheet({ title, hasChanges, onClose, footer, children }: DraftSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose() {
    Keyboard.dismiss();
    if (hasChanges) setIsConfirming(true);
    else onClose();
  }

  return (
    <Sheet title={title} isOpen onClose={requestClose}>
      <InputScrollView>
        <View className="gap-3">{children}</View>
      </InputScrollView>
      {isConfirming ? (
        <>
          <Typography role="alert" variant="bodyStrong" className="text-center">
            Discard what you entered here?
          </Typography>
          <View className="flex-row flex-wrap gap-3">
            <ActionButton
              label="Keep editing"
              variant="secondary"
              className="grow"
              onPress={() => setIsConfirming(false)}
            />
            <ActionButton
              label="Discard"
              variant="destructive"
              className="grow"
              onPress={onClose}
            />
          </View>
        </>
      ) : (
        <View className="flex-row flex-wrap gap-3">{footer}</View>
      )}
    </Sheet>
  );
}
