import {
  canManageLocations,
  createTemplateSchema,
  listStarterTemplates,
  normalizeSearchText,
  previewSchedule,
  type Access,
  type CreateTemplateInput,
  type Instant,
  type LateStart,
  type Location,
  type Recurrence,
  type ScheduledStarter,
  type Template,
} from '@sidetowel/shared';
import type { TemplateWrite } from '../../../store/endpoints/templates';
import { filterByIds, getEarliestToday } from '../template-locations';

/** A template that the user can add to some locations. */
export interface TemplateOffer<Source = Template | ScheduledStarter> {
  id: string;
  template: Source;
  /** The locations that would get it. */
  locationIds: string[];
  isAlreadyAdded: boolean;
  /** Set when today's task would be past due at once. */
  lateStart: LateStart | null;
  /** Whether the template can start later to avoid that task. */
  canDefer: boolean;
}

/** A starter is not offered to a location that has an active template with its title. */
export function listStarterOffers(
  templates: Template[],
  locations: Location[],
  now: Instant,
): TemplateOffer<ScheduledStarter>[] {
  return listStarterTemplates(getEarliestToday(locations, now)).map(starter => {
    const starterTitle = normalizeSearchText(starter.title);
    const coveredIds = templates
      .filter(({ title, archived }) => !archived && normalizeSearchText(title) === starterTitle)
      .flatMap(template => template.locationIds);
    const targets = locations.filter(location => !coveredIds.includes(location.id));
    return {
      id: starter.id,
      template: starter,
      locationIds: targets.map(location => location.id),
      isAlreadyAdded: locations.length > 0 && targets.length === 0,
      lateStart: previewSchedule({ schedule: starter, targets, now }).lateStart,
      canDefer: true,
    };
  });
}

/** A template that names equipment applies only where that equipment is. */
export function canExtendToLocation({ archived, equipmentIds }: Template): boolean {
  return !archived && equipmentIds.length === 0;
}

/** The active templates that `user` can extend to the location `locationId`. */
export function listLocationOffers(
  templates: Template[],
  locationId: string,
  { user, locations, now }: { user: Access; locations: Location[]; now: Instant },
): TemplateOffer<Template>[] {
  return templates
    .filter(
      template => canExtendToLocation(template) && canManageLocations(user, template.locationIds),
    )
    .flatMap(template => {
      const targets = filterByIds(locations, [...template.locationIds, locationId]);
      const { dates, lateStart } = previewSchedule({
        schedule: template,
        previous: template,
        targets,
        now,
      });
      if (dates.length === 0) return [];
      return {
        id: template.id,
        template,
        locationIds: [locationId],
        isAlreadyAdded: template.locationIds.includes(locationId),
        lateStart,
        // Locations share the start date, so moving it must not drop or repeat a task elsewhere.
        canDefer: template.recurrence.type !== 'once' && !lateStart?.skippedLocations.length,
      };
    });
}

export function filterSelectedOffers<Offer extends TemplateOffer>(
  offers: Offer[],
  selectedIds: string[],
): Offer[] {
  return filterByIds(offers, selectedIds).filter(offer => !offer.isAlreadyAdded);
}

function getRecurrence(
  { template: { recurrence }, lateStart, canDefer }: TemplateOffer,
  defersLateTasks: boolean,
): Recurrence {
  return lateStart && canDefer && defersLateTasks
    ? { ...recurrence, startDate: lateStart.deferredStartDate }
    : recurrence;
}

export function toStarterWrite(
  offer: TemplateOffer<ScheduledStarter>,
  defersLateTasks: boolean,
): CreateTemplateInput {
  // Parsing drops the fields that only a starter has, including its id.
  return createTemplateSchema.parse({
    ...offer.template,
    locationIds: offer.locationIds,
    recurrence: getRecurrence(offer, defersLateTasks),
  });
}

export function toLocationWrite(
  offer: TemplateOffer<Template>,
  defersLateTasks: boolean,
): TemplateWrite {
  const { id, version, locationIds } = offer.template;
  return {
    id,
    version,
    locationIds: [...locationIds, ...offer.locationIds],
    recurrence: getRecurrence(offer, defersLateTasks),
  };
}
