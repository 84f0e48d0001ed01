import { clsx } from 'clsx';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../lists/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, because the platform's control is too small for a gloved thumb. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={clsx(
            'w-12 rounded-full p-1',
            value ? 'items-end bg-stripe' : 'items-start bg-seam',
          )}
        >
          <View className={clsx('h-5 w-5 rounded-full', value ? 'bg-surface' : 'bg-steel')} />
        </View>
      }
    />
  );
}
