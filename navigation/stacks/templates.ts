import { TemplateEditorScreen } from '../../screens/templates/editor/TemplateEditorScreen';
import { ApplyTemplatesScreen } from '../../screens/templates/setup/ApplyTemplatesScreen';
import { StarterTemplatesScreen } from '../../screens/templates/setup/StarterTemplatesScreen';
import type { ScreenMap } from '../screen-map';

export type TemplateRoutes = {
  /** `isDuplicate` starts a new template from `templateId`. `equipmentId` links a new one to it. */
  TemplateEditor: { templateId?: string; isDuplicate?: boolean; equipmentId?: string } | undefined;
  StarterTemplates: undefined;
  /** Offers the organization's templates to a new location. */
  ApplyTemplates: { locationId: string };
};

export const TEMPLATE_SCREENS: ScreenMap<TemplateRoutes> = {
  TemplateEditor: TemplateEditorScreen,
  StarterTemplates: StarterTemplatesScreen,
  ApplyTemplates: ApplyTemplatesScreen,
};
