import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';

interface RowCaptionProps {
  text: string | null | undefined;
  /** Shown after the text. */
  children?: ReactNode;
}

/** An extra line of a list row. It is truncated, so that a long name cannot stretch the row. */
export function RowCaption({ text, children }: RowCaptionProps) {
  if (!text) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Typography variant="caption" color="steel" numberOfLines={1} className="shrink">
        {text}
      </Typography>
      {children}
    </View>
  );
}
