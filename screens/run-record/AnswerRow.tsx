import {
  findLimitViolation,
  formatLimits,
  formatLimitViolation,
  type Answer,
  type TemplateItem,
} from '@sidetowel/shared';
import { View } from 'react-native';
import { ITEM_TYPE_ICONS } from '../../components/domain-icons';
import { FileRow } from '../../components/files/FileRow';
import { Icon } from '../../components/Icon';
import { ChartLineIcon } from '../../components/icons';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';
import { useUser } from '../../hooks/useUser';
import type { ViewableFile } from '../../services/attachment-uri';
import { CHECKED_ROW_PROPS, getSkippedRowProps } from '../task-run/item-row-props';
import { ReadingRow } from '../task-run/ReadingRow';

interface AnswerRowProps {
  item: TemplateItem;
  answer: Answer | undefined;
  photo: ViewableFile | undefined;
  onOpenChart?(): void;
}

function RecordedReading({
  item,
  answer,
  fahrenheit,
  onOpenChart,
}: AnswerRowProps & { fahrenheit: number }) {
  const { tempUnit } = useUser();
  const violation = findLimitViolation(fahrenheit, item);
  return (
    <>
      <ReadingRow
        title={item.label}
        subtitle={joinDetails(
          violation && formatLimitViolation(fahrenheit, violation, tempUnit),
          formatLimits(item, tempUnit),
        )}
        fahrenheit={fahrenheit}
        unit={tempUnit}
        isOutOfRange={violation !== null}
        trailing={onOpenChart && <Icon icon={ChartLineIcon} color="steel" size="inline" />}
        onPress={onOpenChart}
      />
      {answer?.correctiveNote ? (
        <View className="mx-4 mb-3 rounded-input bg-linen p-3">
          <Typography variant="label" color="steel">
            Corrective action
          </Typography>
          <Typography>{answer.correctiveNote}</Typography>
        </View>
      ) : null}
    </>
  );
}

export function AnswerRow(props: AnswerRowProps) {
  const { item, answer, photo } = props;
  const value = answer?.value;
  const title = item.label;
  if (photo) return <FileRow file={photo} title={title} />;
  if (answer?.skipReason)
    return <ListRow title={title} {...getSkippedRowProps(answer.skipReason)} />;
  if (typeof value === 'number') return <RecordedReading {...props} fahrenheit={value} />;
  if (value === true) return <ListRow title={title} {...CHECKED_ROW_PROPS} />;
  return (
    <ListRow
      title={title}
      subtitle={value || 'Not answered'}
      icon={ITEM_TYPE_ICONS[item.type]}
      tone={value ? 'safe' : 'neutral'}
    />
  );
}
