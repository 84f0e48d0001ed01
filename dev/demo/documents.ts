import { addDays, type CalendarDate } from '@sidetowel/shared';
import { uploadCertificate } from './certificates';
import type { DemoLocation } from './organization';

const LICENSES = [
  { name: 'Health permit', daysUntilExpiry: 265 },
  { name: 'Business license', daysUntilExpiry: 357 },
  { name: 'Liquor license', daysUntilExpiry: 27 },
];

export async function seedDocuments(
  { id: locationId, manager: { client }, staff }: DemoLocation,
  referenceDate: CalendarDate,
): Promise<void> {
  for (const { name, daysUntilExpiry } of LICENSES) {
    const expiresAt = addDays(referenceDate, daysUntilExpiry);
    const { id } = await client.post('/documents', {
      locationId,
      kind: 'license',
      name,
      expiresAt: addDays(expiresAt, -365),
    });
    await client.post(`/documents/${id}/renew`, {
      expiresAt,
      attachmentIds: [await uploadCertificate(client, name)],
    });
  }
  for (const [index, holder] of staff.entries()) {
    await client.post('/documents', {
      locationId,
      kind: 'food_handler',
      holderId: holder.id,
      expiresAt: addDays(referenceDate, 50 + index * 700),
      attachmentIds: [await uploadCertificate(client, 'Food handler card')],
    });
  }
}
