import { requireBody } from './api-client';
import { PDF_BYTES, uploadFile } from './factories';

export function createEquipment(account, location, overrides = {}) {
  const input = { locationId: location.id, name: 'Ice machine', type: 'Ice machine' };
  return requireBody(account.post('/equipment', { ...input, ...overrides }));
}

export function createService(account, location, overrides = {}) {
  const input = { locationId: location.id, category: 'Hood cleaning', intervalDays: 90 };
  return requireBody(account.post('/services', { ...input, ...overrides }));
}

export function createDocument(account, location, overrides = {}) {
  const input = { locationId: location.id, kind: 'food_handler', expiresAt: '2027-12-31' };
  return requireBody(account.post('/documents', { ...input, ...overrides }));
}

export function buildVendor(overrides = {}) {
  return {
    name: 'Polar Refrigeration',
    category: 'Refrigeration',
    city: 'New York',
    phone: '+13125550142',
    ...overrides,
  };
}

export function createVendor(account, overrides) {
  return requireBody(account.post('/vendors', buildVendor(overrides)));
}

export function uploadPdf(account, fileName = 'scan.pdf') {
  return requireBody(uploadFile(account, PDF_BYTES, {}, fileName));
}
