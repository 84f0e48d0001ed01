import type { ScheduledStarter, Template } from '@sidetowel/shared';
import { View } from 'react-native';
import { ITEM_TYPE_ICONS } from '../../components/domain-icons';
import { ClockIcon } from '../../components/icons';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { useUser } from '../../hooks/useUser';
import { describeItem, describeOpening, describeSchedule } from './template-text';

/** A template's schedule, instructions and items, for reading. */
export function TemplateSummary({ template }: { template: Template | ScheduledStarter }) {
  const { tempUnit } = useUser();
  return (
    <View className="gap-3">
      <RowGroup>
        <ListRow
          icon={ClockIcon}
          title={describeSchedule(template)}
          subtitle={describeOpening(template.opensHoursBefore)}
        />
      </RowGroup>
      {template.instructions ? <Notice message={template.instructions} /> : null}
      <SectionTitle title="Items" />
      <RowGroup>
        {template.items.map((item, index) => (
          <ListRow
            key={index}
            icon={ITEM_TYPE_ICONS[item.type]}
            title={item.label}
            subtitle={describeItem(item, tempUnit)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
