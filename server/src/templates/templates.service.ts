import { randomUUID } from 'node:crypto';
import { ConflictException, Injectable } from '@nestjs/common';
import {
  canAccessLocation,
  canManageLocations,
  findTemplateCrossFieldErrors,
  type CreateTemplateInput,
  type CreateTemplateRequest,
  type LocationPageQuery,
  type Page,
  type Template,
  type TemplateItem,
  type TemplateItemInput,
  type UpdateTemplateInput,
} from '@sidetowel/shared';
import { In, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import { InvalidFieldsException, NotAllowedException } from '../common/exceptions';
import { fetchPage } from '../common/pagination';
import { isUniqueViolation } from '../database/query-errors';
import { EquipmentEntity } from '../equipment/entities/equipment.entity';
import { GenerationService } from '../generation/generation.service';
import { LocationEntity } from '../locations/entities/location.entity';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { findMember } from '../users/find-member';
import { TemplateVersionEntity } from './entities/template-version.entity';
import { TemplateEntity } from './entities/template.entity';
import { loadTemplates } from './load-templates.sql';
import { resolveRecurrence } from './resolve-recurrence';

/** A template before its item ids, start date and equipment locations are filled in. */
type UnresolvedTemplate = Omit<Template, 'items' | 'recurrence'> &
  Pick<CreateTemplateInput, 'items' | 'recurrence'>;

const NEW_TEMPLATE_DEFAULTS = {
  version: 1,
  instructions: '',
  opensHoursBefore: null,
  locationIds: [],
  equipmentIds: [],
  defaultAssigneeId: null,
  defaultRole: null,
  archived: false,
};

function toTemplateItem({
  id,
  label,
  type,
  minTemp,
  maxTemp,
  required,
}: TemplateItemInput): TemplateItem {
  return {
    id: id ?? randomUUID(),
    label,
    type,
    minTemp: type === 'temp' ? (minTemp ?? null) : null,
    maxTemp: type === 'temp' ? (maxTemp ?? null) : null,
    required: required ?? true,
  };
}

@Injectable()
export class TemplatesService {
  constructor(
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly generation: GenerationService,
  ) {}

  async listTemplates(actor: Actor, filters: LocationPageQuery): Promise<Page<Template>> {
    const query = await this.scope.createQuery(
      actor,
      TemplateEntity,
      'template',
      filters.locationId,
    );
    return fetchPage(query, filters, { by: ['title'] }, loadTemplates);
  }

  getTemplate(actor: Actor, id: string): Promise<Template> {
    return this.scope.getRecord(actor, TemplateEntity, id);
  }

  async createTemplate(actor: Actor, input: CreateTemplateRequest): Promise<Template> {
    const { id = randomUUID() } = input;
    const template = { ...NEW_TEMPLATE_DEFAULTS, ...input, id, orgId: actor.orgId };
    try {
      return await this.generation.applyChange(actor.orgId, { templateId: id }, transaction =>
        this.saveVersion(transaction, actor, template),
      );
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw new ConflictException('This template has already been saved');
    }
  }

  updateTemplate(actor: Actor, id: string, input: UpdateTemplateInput): Promise<Template> {
    return this.generation.applyChange(actor.orgId, { templateId: id }, async transaction => {
      const current = await this.scope.getRecord(actor, TemplateEntity, id, transaction);
      if (!canManageLocations(actor, current.locationIds)) throw new NotAllowedException();
      if (input.version !== current.version) {
        throw new ConflictException('Someone else has changed this template since you opened it');
      }
      const edited = { ...current, ...input, version: current.version + 1 };
      return this.saveVersion(transaction, actor, edited, current);
    });
  }

  private async saveVersion(
    transaction: EntityManager,
    actor: Actor,
    unresolved: UnresolvedTemplate,
    previous?: Template,
  ): Promise<Template> {
    const errors = findTemplateCrossFieldErrors(unresolved);
    // A template whose last location was deleted stays editable without one.
    if (previous?.locationIds.length === 0) delete errors.locationIds;
    if (Object.keys(errors).length > 0) throw new InvalidFieldsException(errors);

    const locations = await this.resolveLocations(transaction, actor, unresolved);
    const template: Template = {
      ...unresolved,
      items: unresolved.items.map(toTemplateItem),
      recurrence: resolveRecurrence({
        recurrence: unresolved.recurrence,
        dueTime: unresolved.dueTime,
        previous: previous?.recurrence,
        locations: locations.filter(location => !location.archived),
        now: this.clock.now(),
      }),
      locationIds: locations.map(location => location.id),
    };
    if (template.defaultAssigneeId !== previous?.defaultAssigneeId) {
      await this.assertDefaultAssignee(transaction, template);
    }

    // Not an upsert: a new template's id comes from the client, and can be another organization's.
    if (previous) await transaction.update(TemplateEntity, template.id, template);
    else await transaction.insert(TemplateEntity, template);
    await transaction.insert(TemplateVersionEntity, { ...template, templateId: template.id });
    return template;
  }

  private async resolveLocations(
    transaction: EntityManager,
    actor: Actor,
    { locationIds, equipmentIds }: UnresolvedTemplate,
  ): Promise<LocationEntity[]> {
    const namedLocations = await this.scope.getRecords(
      actor,
      LocationEntity,
      locationIds,
      transaction,
    );
    if (equipmentIds.length === 0) return namedLocations;
    const equipment = await this.scope.getRecords(
      actor,
      EquipmentEntity,
      equipmentIds,
      transaction,
    );
    return transaction.findBy(LocationEntity, {
      id: In(equipment.map(({ locationId }) => locationId)),
    });
  }

  private async assertDefaultAssignee(
    transaction: EntityManager,
    template: Template,
  ): Promise<void> {
    if (template.defaultAssigneeId === null) return;
    const member = await findMember(transaction, template.orgId, template.defaultAssigneeId);
    if (!member || !template.locationIds.some(id => canAccessLocation(member, id))) {
      throw new InvalidFieldsException({
        defaultAssigneeId: 'Choose someone who works at one of these locations',
      });
    }
  }
}
