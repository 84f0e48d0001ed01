import type { ScreenMap } from '../screen-map';

export type TemplateRoutes = {
  TemplateEditor: { templateId?: string; equipmentId?: string } | undefined;
  StarterTemplates: undefined;
  /** Offers the organization's templates to a new location. */
  ApplyTemplates: { locationId: string };
};

export const TEMPLATE_SCREENS: ScreenMap<TemplateRoutes> = {};
