import type { DocumentKind, DocumentStatus } from '@sidetowel/shared';
import { DocumentDetailScreen } from '../../screens/documents/DocumentDetailScreen';
import { DocumentFormScreen } from '../../screens/documents/DocumentFormScreen';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import { RenewDocumentScreen } from '../../screens/documents/RenewDocumentScreen';
import { EquipmentDetailScreen } from '../../screens/equipment/EquipmentDetailScreen';
import { EquipmentFormScreen } from '../../screens/equipment/EquipmentFormScreen';
import { EquipmentListScreen } from '../../screens/equipment/EquipmentListScreen';
import { MarkServiceDoneScreen } from '../../screens/services/MarkServiceDoneScreen';
import { ServiceDetailScreen } from '../../screens/services/ServiceDetailScreen';
import { ServiceFormScreen } from '../../screens/services/ServiceFormScreen';
import { ServicesScreen } from '../../screens/services/ServicesScreen';
import type { ScreenMap } from '../screen-map';

/** A form without a record id adds a new record. */
export type FacilityRoutes = {
  EquipmentList: undefined;
  EquipmentDetail: { equipmentId: string };
  EquipmentForm: { equipmentId?: string };
  Services: undefined;
  ServiceDetail: { serviceId: string };
  /** `VendorForm` sets `newVendorId` when it returns. */
  ServiceForm: { serviceId?: string; newVendorId?: string };
  MarkServiceDone: { serviceId: string };
  Documents: { status?: DocumentStatus } | undefined;
  DocumentDetail: { documentId: string };
  DocumentForm: { documentId?: string; kind?: DocumentKind };
  RenewDocument: { documentId: string };
};

export const FACILITY_SCREENS: ScreenMap<FacilityRoutes> = {
  EquipmentList: EquipmentListScreen,
  EquipmentDetail: EquipmentDetailScreen,
  EquipmentForm: EquipmentFormScreen,
  Services: ServicesScreen,
  ServiceDetail: ServiceDetailScreen,
  ServiceForm: ServiceFormScreen,
  MarkServiceDone: MarkServiceDoneScreen,
  Documents: DocumentsScreen,
  DocumentDetail: DocumentDetailScreen,
  DocumentForm: DocumentFormScreen,
  RenewDocument: RenewDocumentScreen,
};
