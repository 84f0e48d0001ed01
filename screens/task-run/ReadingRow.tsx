import { formatTemperature, type TemperatureUnit } from '@sidetowel/shared';
import { ITEM_TYPE_ICONS } from '../../components/domain-icons';
import { TriangleAlertIcon } from '../../components/icons';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';
import { useScaledWidth } from '../../hooks/useScaledWidth';

/** Below this scaled width, the reading goes under the title. */
const MIN_WIDTH_FOR_TRAILING_READING = 350;

interface ReadingRowProps extends ListRowProps {
  fahrenheit: number;
  unit: TemperatureUnit;
  isOutOfRange: boolean;
}

/** An answered temperature item, in the form and in the record. */
export function ReadingRow({
  fahrenheit,
  unit,
  isOutOfRange,
  trailing,
  ...rowProps
}: ReadingRowProps) {
  const isNarrow = useScaledWidth() < MIN_WIDTH_FOR_TRAILING_READING;
  const reading = (
    <Typography variant="value" color={isOutOfRange ? 'danger' : 'iron'}>
      {formatTemperature(fahrenheit, unit)}
    </Typography>
  );
  return (
    <ListRow
      tone={isOutOfRange ? 'danger' : 'safe'}
      icon={isOutOfRange ? TriangleAlertIcon : ITEM_TYPE_ICONS.temp}
      trailing={
        <>
          {!isNarrow && reading}
          {trailing}
        </>
      }
      {...rowProps}
    >
      {isNarrow && reading}
    </ListRow>
  );
}
