import { Injectable } from '@nestjs/common';
import {
  addDays,
  getLocalDate,
  listReferencedAttachmentIds,
  MAX_ATTACHMENTS,
  type MarkServiceDoneInput,
  type ServiceVisit,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { filterByOwner } from '../attachments/attachment-responses';
import { AttachmentsService, type AttachmentOwner } from '../attachments/attachments.service';
import { AttachmentEntity } from '../attachments/entities/attachment.entity';
import { Clock } from '../common/clock';
import { InvalidFieldsException, RecordNotFoundException } from '../common/exceptions';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { ServiceVisitEntity } from './entities/service-visit.entity';
import { ServiceEntity } from './entities/service.entity';

/** Keeps a service's visits, and the dates that follow from them. */
@Injectable()
export class ServiceVisitsService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly attachments: AttachmentsService,
  ) {}

  /** Newest first. The caller has already scoped `serviceIds`. */
  async listVisits(serviceIds: string[], range: 'all' | 'latest'): Promise<ServiceVisit[]> {
    const query = this.database
      .createQueryBuilder(ServiceVisitEntity, 'visit')
      .innerJoin(ServiceEntity, 'service', 'service.id = visit.serviceId')
      .innerJoinAndSelect('visit.recordedBy', 'recorder')
      .where('service.id = ANY(:serviceIds)', { serviceIds })
      .orderBy('visit.date', 'DESC');
    if (range === 'latest') query.andWhere('visit.date = service.lastDoneAt');
    const visits = await query.getMany();
    const visitIds = visits.map(visit => visit.id);
    const attachments = await this.attachments.listAttachments('service_visit', visitIds);
    return visits.map(({ id, serviceId, date, vendorName, recordedBy }) => ({
      id,
      serviceId,
      date,
      vendorName,
      recordedByName: recordedBy.name,
      attachments: filterByOwner(attachments, id),
    }));
  }

  markServiceDone(actor: Actor, serviceId: string, input: MarkServiceDoneInput): Promise<void> {
    return this.database.transaction(async transaction => {
      await this.scope.getRecord(actor, ServiceEntity, serviceId, transaction);
      await this.recordVisit(transaction, actor, serviceId, input);
    });
  }

  /** Idempotent on the date: repeating it adds the files to that day's visit. */
  async recordVisit(
    transaction: EntityManager,
    actor: Actor,
    serviceId: string,
    input: MarkServiceDoneInput,
  ): Promise<void> {
    const service = await transaction.findOneOrFail(ServiceEntity, {
      where: { id: serviceId },
      relations: { location: true, vendor: true },
    });
    const { location, vendor } = service;
    const today = getLocalDate(this.clock.now(), location.timeZone);
    const { date = today } = input;
    if (date > today) throw new InvalidFieldsException({ date: 'Choose today or an earlier date' });

    const visit =
      (await transaction.findOneBy(ServiceVisitEntity, { serviceId, date })) ??
      (await transaction.save(ServiceVisitEntity, {
        serviceId,
        date,
        vendorName: vendor?.name,
        recordedById: actor.id,
      }));
    const owner: AttachmentOwner = {
      ownerType: 'service_visit',
      ownerId: visit.id,
      locationId: location.id,
    };
    await this.addAttachments(transaction, actor, owner, listReferencedAttachmentIds(input));
    await this.updateServiceRow(transaction, service);
  }

  deleteVisit(actor: Actor, serviceId: string, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const service = await this.scope.getRecord(actor, ServiceEntity, serviceId, transaction);
      const { affected } = await transaction.delete(ServiceVisitEntity, { id, serviceId });
      if (affected === 0) throw new RecordNotFoundException();
      await this.attachments.markDeleted(transaction, { ownerId: id });
      await this.updateServiceRow(transaction, service);
    });
  }

  /**
   * Writes `changes` and the dates that follow from them. The caller holds the service's row lock.
   * It is one UPDATE, because a second would lock the vendor and the location to recheck the foreign
   * keys, and could deadlock with their deletion.
   */
  async updateServiceRow(
    transaction: EntityManager,
    service: ServiceEntity,
    changes: Partial<ServiceEntity> = {},
  ): Promise<void> {
    const { id, intervalDays, firstDueAt } = { ...service, ...changes };
    const latestVisit = await transaction.findOne(ServiceVisitEntity, {
      where: { serviceId: id },
      order: { date: 'DESC' },
    });
    await transaction.update(ServiceEntity, id, {
      ...changes,
      lastDoneAt: latestVisit?.date ?? null,
      nextDueAt: latestVisit ? addDays(latestVisit.date, intervalDays) : firstDueAt,
    });
  }

  private async addAttachments(
    transaction: EntityManager,
    actor: Actor,
    owner: AttachmentOwner,
    addedIds: string[],
  ): Promise<void> {
    const existing = await transaction.findBy(AttachmentEntity, {
      ownerId: owner.ownerId,
      deleted: false,
    });
    const ids = [...new Set([...existing.map(attachment => attachment.id), ...addedIds])];
    if (ids.length > MAX_ATTACHMENTS) {
      throw new InvalidFieldsException({
        attachmentIds: `A visit can have ${MAX_ATTACHMENTS} files at most`,
      });
    }
    await this.attachments.setAttachments(transaction, actor, owner, ids);
  }
}
