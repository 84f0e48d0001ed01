import { useFlashListContext } from '@shopify/flash-list';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * Drops a layout event that arrives after the list has shrunk past `index`. FlashList would throw,
 * which is fatal on a phone: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const list = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent) {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
