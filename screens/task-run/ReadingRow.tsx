import { formatTemperature, type TemperatureUnit } from '@sidetowel/shared';
import { ITEM_TYPE_ICONS } from '../../components/domain-icons';
import { TriangleAlertIcon } from '../../components/icons';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';

interface ReadingRowProps extends ListRowProps {
  fahrenheit: number;
  unit: TemperatureUnit;
  isOutOfRange: boolean;
}

/** An answered temperature item, in the form and in the record. */
export function ReadingRow({ fahrenheit, unit, isOutOfRange, ...rowProps }: ReadingRowProps) {
  return (
    <ListRow
      tone={isOutOfRange ? 'danger' : 'safe'}
      icon={isOutOfRange ? TriangleAlertIcon : ITEM_TYPE_ICONS.temp}
      badge={
        <Typography variant="value" color={isOutOfRange ? 'danger' : 'iron'}>
          {formatTemperature(fahrenheit, unit)}
        </Typography>
      }
      {...rowProps}
    />
  );
}
