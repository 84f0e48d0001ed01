import { Injectable } from '@nestjs/common';
import {
  getDefaultIntervalDays,
  getLocalDate,
  listReferencedAttachmentIds,
  type CreateServiceInput,
  type Page,
  type Service,
  type ServiceDetail,
  type ServiceListQuery,
  type UpdateServiceInput,
} from '@sidetowel/shared';
import { EntityManager, In } from 'typeorm';
import { AttachmentsService, type AttachmentOwner } from '../attachments/attachments.service';
import { Clock } from '../common/clock';
import { InvalidFieldsException } from '../common/exceptions';
import { fetchPage, mapPage } from '../common/pagination';
import { applySearch } from '../common/search-condition.sql';
import { LocationEntity } from '../locations/entities/location.entity';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { VendorsService } from '../vendors/vendors.service';
import { ServiceVisitEntity } from './entities/service-visit.entity';
import { ServiceEntity } from './entities/service.entity';
import { toService } from './service-responses';
import { ServiceVisitsService } from './service-visits.service';

function toAttachmentOwner({
  id,
  locationId,
}: Pick<ServiceEntity, 'id' | 'locationId'>): AttachmentOwner {
  return { ownerType: 'service', ownerId: id, locationId };
}

@Injectable()
export class ServicesService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly attachments: AttachmentsService,
    private readonly vendors: VendorsService,
    private readonly visits: ServiceVisitsService,
  ) {}

  async listServices(actor: Actor, listQuery: ServiceListQuery): Promise<Page<Service>> {
    const { locationId, search } = listQuery;
    const query = await this.scope.createQuery(actor, ServiceEntity, 'service', locationId);
    query
      .innerJoinAndSelect('service.location', 'location')
      .leftJoinAndSelect('service.vendor', 'vendor');
    if (!locationId) query.andWhere('NOT location.archived');
    applySearch(query, ['service.category', 'vendor.name', 'location.name'], search);

    const page = await fetchPage(query, listQuery, { by: ['nextDueAt'] });
    const ids = page.items.map(service => service.id);
    const attachments = await this.attachments.listAttachments('service', ids);
    const latestVisits = await this.visits.listVisits(ids, 'latest');
    return mapPage(page, service =>
      toService(service, attachments, latestVisits, this.clock.now()),
    );
  }

  async getService(actor: Actor, id: string): Promise<ServiceDetail> {
    const service = this.scope.requireAccess(
      actor,
      await this.database.findOne(ServiceEntity, {
        where: { id },
        relations: { location: true, vendor: true },
      }),
    );
    const attachments = await this.attachments.listAttachments('service', [id]);
    const visits = await this.visits.listVisits([id], 'all');
    return { ...toService(service, attachments, visits, this.clock.now()), visits };
  }

  async createService(actor: Actor, input: CreateServiceInput): Promise<ServiceDetail> {
    const { lastDoneAt, ...fields } = input;
    const attachmentIds = listReferencedAttachmentIds(input);
    const { orgId, timeZone } = await this.scope.getRecord(actor, LocationEntity, input.locationId);
    if (input.vendorId) await this.vendors.getVisibleVendor(actor, input.vendorId);

    const intervalDays = input.intervalDays ?? getDefaultIntervalDays(input.category);
    if (!intervalDays)
      throw new InvalidFieldsException({ intervalDays: 'Enter the number of days between visits' });
    const today = getLocalDate(this.clock.now(), timeZone);
    if (lastDoneAt && lastDoneAt > today)
      throw new InvalidFieldsException({ lastDoneAt: 'Choose today or an earlier date' });

    const firstDueAt = input.nextDueAt ?? today;
    const values = { ...fields, orgId, intervalDays, firstDueAt, nextDueAt: firstDueAt };
    const id = await this.database.transaction(async transaction => {
      const service = await transaction.save(ServiceEntity, values);
      const owner = toAttachmentOwner(service);
      await this.attachments.setAttachments(transaction, actor, owner, attachmentIds);
      if (lastDoneAt)
        await this.visits.recordVisit(transaction, actor, service.id, { date: lastDoneAt });
      return service.id;
    });
    return this.getService(actor, id);
  }

  async updateService(actor: Actor, id: string, input: UpdateServiceInput): Promise<ServiceDetail> {
    const { attachmentIds, nextDueAt, ...fields } = input;
    if (input.vendorId) await this.vendors.getVisibleVendor(actor, input.vendorId);
    await this.database.transaction(async transaction => {
      const service = await this.scope.getRecord(actor, ServiceEntity, id, transaction);
      const changesDueDate = nextDueAt && nextDueAt !== service.nextDueAt;
      if (changesDueDate && service.lastDoneAt) {
        throw new InvalidFieldsException({
          nextDueAt: 'The due date follows from the last visit. Change the interval instead',
        });
      }
      const firstDueAt = changesDueDate ? nextDueAt : service.firstDueAt;
      await this.visits.updateServiceRow(transaction, service, { ...fields, firstDueAt });
      const owner = toAttachmentOwner(service);
      if (attachmentIds)
        await this.attachments.setAttachments(transaction, actor, owner, attachmentIds);
    });
    return this.getService(actor, id);
  }

  deleteService(actor: Actor, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      await this.scope.getRecord(actor, ServiceEntity, id, transaction);
      const visits = await transaction.findBy(ServiceVisitEntity, { serviceId: id });
      const ownerIds = [id, ...visits.map(visit => visit.id)];
      await this.attachments.markDeleted(transaction, { ownerId: In(ownerIds) });
      await transaction.delete(ServiceEntity, id);
    });
  }
}
