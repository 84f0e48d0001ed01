import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import type { LucideIcon } from '../../components/icons';
import { Typography } from '../../components/Typography';
import type { Tone } from '../../theme/tones';

interface RecordSummaryCardProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  statusLabel: string;
  value: string;
  caption: string;
  children?: ReactNode;
}

/** The most important fact about a record, at the top of its screen. */
export function RecordSummaryCard({
  icon,
  tone,
  label,
  statusLabel,
  value,
  caption,
  children,
}: RecordSummaryCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <Typography variant="bodyStrong" className="flex-1">
          {label}
        </Typography>
        <Badge label={statusLabel} tone={tone} />
      </View>
      <View>
        <Typography variant="title" selectable>
          {value}
        </Typography>
        <Typography color="steel">{caption}</Typography>
      </View>
      {children}
    </Card>
  );
}
