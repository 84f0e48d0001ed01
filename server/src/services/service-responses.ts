import {
  getLocalDate,
  getServiceStatus,
  type Attachment,
  type Service,
  type ServiceVisit,
} from '@sidetowel/shared';
import { filterByOwner } from '../attachments/attachment-responses';
import type { ServiceEntity } from './entities/service.entity';

/** `service` must have its `location` and `vendor` loaded, and `visits` must be newest first. */
export function toService(
  service: ServiceEntity,
  allAttachments: Attachment[],
  visits: ServiceVisit[],
  now: Date,
): Service {
  const { id, vendor } = service;
  const attachments = filterByOwner(allAttachments, id);
  const latestVisit = visits.find(visit => visit.serviceId === id);
  return {
    id,
    locationId: service.locationId,
    category: service.category,
    vendorId: service.vendorId,
    vendor: vendor ? { id: vendor.id, name: vendor.name, phone: vendor.phone } : null,
    intervalDays: service.intervalDays,
    lastDoneAt: service.lastDoneAt,
    nextDueAt: service.nextDueAt,
    status: getServiceStatus(service, getLocalDate(now, service.location.timeZone)),
    notes: service.notes,
    fileUrl: (latestVisit?.attachments[0] ?? attachments[0])?.url ?? null,
    attachments,
  };
}
