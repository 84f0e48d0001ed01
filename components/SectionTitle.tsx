import { View } from 'react-native';
import { ActionButton } from './ActionButton';
import { Badge, type BadgeProps } from './Badge';
import { Typography } from './Typography';

export interface SectionTitleProps {
  title: string;
  badge?: BadgeProps;
  action?: { label: string; onPress(): void };
}

export function SectionTitle({ title, badge, action }: SectionTitleProps) {
  return (
    <View className="flex-row items-center gap-2.5 pt-1">
      <Typography variant="heading" role="heading" className="shrink">
        {title}
      </Typography>
      {badge && <Badge {...badge} />}
      {action && <ActionButton variant="text" size="small" className="-my-3 ml-auto" {...action} />}
    </View>
  );
}
