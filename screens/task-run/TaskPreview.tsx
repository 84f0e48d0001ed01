import { formatRelativeDate, formatTime, getLocalDate, type TaskDetail } from '@sidetowel/shared';
import { ClockIcon } from '../../components/icons';
import { ScrollContent } from '../../components/layout/scrolling';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import { useUser } from '../../hooks/useUser';
import { getUnansweredRowProps } from './item-row-props';

/** A task that can be read but not yet run. */
export function TaskPreview({ task, now }: { task: TaskDetail; now: number }) {
  const { tempUnit } = useUser();
  const { opensAt, timeZone } = task;
  const openingDay = formatRelativeDate(
    getLocalDate(opensAt, timeZone),
    getLocalDate(now, timeZone),
  );

  return (
    <ScrollContent>
      <Notice
        tone="brand"
        icon={ClockIcon}
        message={`Opens ${openingDay} at ${formatTime(opensAt, timeZone)}. You can read it now and fill it in then.`}
      />
      {task.instructions ? <Notice message={task.instructions} /> : null}
      <RowGroup>
        {task.items.map(item => (
          <ListRow key={item.id} {...getUnansweredRowProps(item, tempUnit)} tone="neutral" />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
