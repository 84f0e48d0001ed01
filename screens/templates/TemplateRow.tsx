import {
  findNextDate,
  formatRelativeDate,
  getLocalDate,
  getWindowEndDate,
  type Location,
  type Template,
} from '@sidetowel/shared';
import pluralize from 'pluralize';
import { memo, useState } from 'react';
import { CATEGORY_ICONS } from '../../components/domain-icons';
import { IconButton } from '../../components/IconButton';
import { EllipsisIcon } from '../../components/icons';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { Typography } from '../../components/Typography';
import { useLocations, type Locations } from '../../hooks/useLocations';
import { SwipeAction } from './SwipeAction';
import { describeSchedule } from './template-text';
import { useTemplateActions } from './useTemplateActions';

/** Says nothing about a next task that the task list already shows. */
function describeNextTask(template: Template, location: Location, now: number): string | null {
  const today = getLocalDate(now, location.timeZone);
  const nextDate = findNextDate(template, location, today);
  if (nextDate === null) return 'No upcoming tasks';
  return nextDate > getWindowEndDate(today)
    ? `Next task ${formatRelativeDate(nextDate, today)}`
    : null;
}

/** Says nothing about a template that applies only to the selected location. */
function describeLocations(
  { locationIds }: Template,
  { locationsById, selectedLocation }: Locations,
) {
  const [firstId] = locationIds;
  if (firstId === undefined) return 'No location';
  if (locationIds.length > 1) return pluralize('location', locationIds.length, true);
  return selectedLocation ? undefined : locationsById.get(firstId)?.name;
}

export const TemplateRow = memo(function TemplateRow({
  template,
  now,
}: {
  template: Template;
  now: number;
}) {
  const locationState = useLocations();
  const { openAction, duplicateAction, archiveAction } = useTemplateActions(template);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const location = locationState.locations.find(({ id }) => template.locationIds.includes(id));
  const note = joinDetails(
    !template.archived && location && describeNextTask(template, location, now),
    !archiveAction && 'Read-only',
  );

  return (
    <>
      <SwipeAction action={archiveAction}>
        {isSwiping => (
          <ListRow
            icon={CATEGORY_ICONS[template.category]}
            tone={template.archived ? 'neutral' : 'brand'}
            title={template.title}
            titleLineCount={2}
            subtitle={joinDetails(
              describeSchedule(template),
              describeLocations(template, locationState) ??
                pluralize('item', template.items.length, true),
            )}
            onPress={() => {
              if (!isSwiping) openAction.onPress();
            }}
            accessory={
              <IconButton
                icon={EllipsisIcon}
                label={`Actions for ${template.title}`}
                color="steel"
                onPress={() => setIsMenuOpen(true)}
              />
            }
          >
            {note ? (
              <Typography variant="label" color="stripe">
                {note}
              </Typography>
            ) : null}
          </ListRow>
        )}
      </SwipeAction>
      <MenuSheet
        title={template.title}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[openAction, duplicateAction, archiveAction].filter(action => action !== null)}
      />
    </>
  );
});
