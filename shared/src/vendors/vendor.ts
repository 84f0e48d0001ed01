import { z } from 'zod';
import { attachmentIdListSchema, type Attachment } from '../attachments';
import { createRequiredTextSchema, createTextSchema, MAX_NAME_LENGTH } from '../common';
import { searchPageQuerySchema } from '../facility';
import { serviceCategorySchema } from '../services/service-category';
import { phoneSchema } from './phone';

export interface VendorContact {
  id: string;
  name: string;
  /** E.164. */
  phone: string;
}

export interface Vendor extends VendorContact {
  /** Null for an entry of the shared directory. */
  orgId: string | null;
  category: string;
  city: string;
  attachments: Attachment[];
}

export const vendorFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the vendor’s name'),
  category: serviceCategorySchema,
  city: createTextSchema(MAX_NAME_LENGTH, 'Choose the city').min(1, 'Enter the city'),
  phone: phoneSchema,
});
export type VendorFields = z.output<typeof vendorFieldsSchema>;

export const createVendorSchema = vendorFieldsSchema.extend({
  attachmentIds: attachmentIdListSchema.optional(),
});
export type CreateVendorInput = z.output<typeof createVendorSchema>;

export const updateVendorSchema = createVendorSchema.partial();
export type UpdateVendorInput = z.output<typeof updateVendorSchema>;

/** `city` defaults to the city of `locationId`. */
export const vendorListQuerySchema = searchPageQuerySchema.extend(
  vendorFieldsSchema.pick({ category: true, city: true }).partial().shape,
);
export type VendorListQuery = z.output<typeof vendorListQuerySchema>;
