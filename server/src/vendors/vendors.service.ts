import { Injectable } from '@nestjs/common';
import {
  normalizeSearchText,
  OTHER_SERVICE_CATEGORY,
  SERVICE_CATEGORIES,
  type Attachment,
  type CreateVendorInput,
  type Page,
  type UpdateVendorInput,
  type Vendor,
  type VendorListQuery,
} from '@sidetowel/shared';
import { EntityManager, In, IsNull, Not, type FindOptionsWhere } from 'typeorm';
import { filterByOwner } from '../attachments/attachment-responses';
import { AttachmentsService } from '../attachments/attachments.service';
import { NotAllowedException, RecordNotFoundException } from '../common/exceptions';
import { fetchPage, mapPage } from '../common/pagination';
import { applySearch } from '../common/search-condition.sql';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { VendorEntity } from './entities/vendor.entity';

function toVendor(
  { id, orgId, name, category, city, phone }: VendorEntity,
  attachments: Attachment[],
): Vendor {
  return { id, orgId, name, category, city, phone, attachments };
}

@Injectable()
export class VendorsService {
  constructor(
    private readonly database: EntityManager,
    private readonly scope: ScopeService,
    private readonly attachments: AttachmentsService,
  ) {}

  async listVendors(actor: Actor, listQuery: VendorListQuery): Promise<Page<Vendor>> {
    const query = this.database
      .createQueryBuilder(VendorEntity, 'vendor')
      .where(await this.createCityConditions(actor, listQuery));
    const { category, search } = listQuery;
    if (category === OTHER_SERVICE_CATEGORY)
      query.andWhere({ category: Not(In(SERVICE_CATEGORIES)) });
    else if (category) query.andWhere({ category });
    applySearch(query, ['vendor.name', 'vendor.category', 'vendor.city'], search);

    const page = await fetchPage(query, listQuery, { by: ['shared', 'name'] });
    const ids = page.items.map(vendor => vendor.id);
    const attachments = await this.attachments.listAttachments('vendor', ids);
    return mapPage(page, vendor => toVendor(vendor, filterByOwner(attachments, vendor.id)));
  }

  async getVendor(actor: Actor, id: string): Promise<Vendor> {
    const vendor = await this.getVisibleVendor(actor, id);
    return toVendor(vendor, await this.attachments.listAttachments('vendor', [id]));
  }

  /** Loads one of the organization's vendors, or an entry of the shared directory. */
  async getVisibleVendor(
    actor: Actor,
    id: string,
    transaction?: EntityManager,
  ): Promise<VendorEntity> {
    const vendor = await (transaction ?? this.database).findOne(VendorEntity, {
      where: { id },
      lock: transaction && { mode: 'for_no_key_update' },
    });
    if (!vendor) throw new RecordNotFoundException();
    if (vendor.orgId) this.scope.requireAccess(actor, { orgId: vendor.orgId });
    return vendor;
  }

  async createVendor(actor: Actor, input: CreateVendorInput): Promise<Vendor> {
    const id = await this.database.transaction(transaction =>
      this.saveVendor(transaction, actor, input),
    );
    return this.getVendor(actor, id);
  }

  async updateVendor(actor: Actor, id: string, input: UpdateVendorInput): Promise<Vendor> {
    await this.database.transaction(async transaction => {
      const vendor = await this.lockOwnVendor(transaction, actor, id);
      await this.saveVendor(transaction, actor, { ...vendor, ...input });
    });
    return this.getVendor(actor, id);
  }

  deleteVendor(actor: Actor, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      await this.lockOwnVendor(transaction, actor, id);
      await this.attachments.markDeleted(transaction, { ownerId: id });
      await transaction.delete(VendorEntity, id);
    });
  }

  /** Without a city or a location, every own vendor is listed, so none can become unreachable. */
  private async createCityConditions(
    actor: Actor,
    { city, locationId }: VendorListQuery,
  ): Promise<FindOptionsWhere<VendorEntity>[]> {
    const locations = await this.scope.listLocations(actor, locationId);
    const cities = city ? [city] : locations.map(location => location.city);
    const cityKey = In([...new Set(cities.map(normalizeSearchText))]);
    const { orgId } = actor;
    return [city || locationId ? { orgId, cityKey } : { orgId }, { orgId: IsNull(), cityKey }];
  }

  private async lockOwnVendor(
    transaction: EntityManager,
    actor: Actor,
    id: string,
  ): Promise<VendorEntity> {
    const vendor = await this.getVisibleVendor(actor, id, transaction);
    if (vendor.shared) throw new NotAllowedException();
    return vendor;
  }

  /** Returns the vendor's id. */
  private async saveVendor(
    transaction: EntityManager,
    actor: Actor,
    { attachmentIds, ...fields }: CreateVendorInput & { id?: string },
  ): Promise<string> {
    const cityKey = normalizeSearchText(fields.city);
    const { id } = await transaction.save(VendorEntity, { ...fields, cityKey, orgId: actor.orgId });
    const owner = { ownerType: 'vendor', ownerId: id, locationId: null } as const;
    if (attachmentIds)
      await this.attachments.setAttachments(transaction, actor, owner, attachmentIds);
    return id;
  }
}
