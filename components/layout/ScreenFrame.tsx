import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS, SIZES } from '../../theme/tokens';

/** A header does not scroll, so its large text must leave room for the content. */
export const HEADER_MAX_FONT_SCALE = 1.3;

/** Keeps a screen clear of the status bar and the keyboard, and narrows it on a tablet. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-linen">
      <View
        className="w-full max-w-column flex-1 self-center"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen without a header. Its message is centered, and scrolls if it does not fit. */
export function CenteredScreen({ children }: { children: ReactNode }) {
  return (
    <ScreenFrame>
      <ScrollView contentContainerClassName="grow justify-center px-page">{children}</ScrollView>
    </ScreenFrame>
  );
}

/** Holds a screen's main action at the bottom, above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SIZES.page);
  return (
    <View
      className="gap-3 rounded-t-sheet bg-surface px-page pt-3.5"
      style={{ ...SHADOWS.floating, paddingBottom }}
    >
      {children}
    </View>
  );
}
