import { addDays, type CalendarDate, type Vendor } from '@sidetowel/shared';
import { uploadCertificate } from './certificates';
import type { DemoLocation } from './organization';

export const SERVICES = [
  {
    category: 'Hood cleaning',
    vendorName: 'Fresh Flue Hood Care',
    intervalDays: 90,
    daysSinceVisit: 72,
  },
  {
    category: 'Pest control',
    vendorName: 'Sentry Pest Services',
    intervalDays: 30,
    daysSinceVisit: 18,
  },
  {
    category: 'Fire suppression',
    vendorName: 'Ember Guard',
    intervalDays: 180,
    daysSinceVisit: 40,
  },
  {
    category: 'Grease trap',
    vendorName: 'Metro Trap Pumping',
    intervalDays: 60,
    daysSinceVisit: 12,
  },
];

export async function seedServices(
  { id: locationId, city, manager: { client } }: DemoLocation,
  vendors: Vendor[],
  referenceDate: CalendarDate,
): Promise<void> {
  for (const { category, intervalDays, daysSinceVisit } of SERVICES) {
    const date = addDays(referenceDate, -daysSinceVisit);
    const vendorId = vendors.find(
      vendor => vendor.city === city && vendor.category === category,
    )?.id;
    const { id } = await client.post('/services', {
      locationId,
      category,
      intervalDays,
      vendorId,
      lastDoneAt: addDays(date, -intervalDays),
    });
    await client.post(`/services/${id}/done`, {
      date,
      attachmentIds: [await uploadCertificate(client, category)],
    });
  }
}
