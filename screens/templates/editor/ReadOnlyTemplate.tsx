import { CATEGORY_LABELS, type Template } from '@sidetowel/shared';
import { ActionButton } from '../../../components/ActionButton';
import { CopyIcon, LockIcon } from '../../../components/icons';
import { ScreenFooter } from '../../../components/layout/ScreenFrame';
import { ScrollContent } from '../../../components/layout/scrolling';
import { StackScreen } from '../../../components/layout/StackScreen';
import { joinDetails } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import type { QueryResult } from '../../../components/QueryFallback';
import { useAppNavigation } from '../../../hooks/useNavigation';
import { TemplateSummary } from '../TemplateSummary';

/** A template that reaches beyond a manager's locations. */
export function ReadOnlyTemplate({ template, query }: { template: Template; query: QueryResult }) {
  const navigation = useAppNavigation();
  return (
    <StackScreen
      title={template.title}
      subtitle={joinDetails(CATEGORY_LABELS[template.category], `Version ${template.version}`)}
      query={query}
    >
      <ScrollContent query={query}>
        <Notice
          tone="brand"
          icon={LockIcon}
          message="This template is read-only, because locations that you do not manage use it too. Duplicate it to make your own."
        />
        <TemplateSummary template={template} />
      </ScrollContent>
      <ScreenFooter>
        <ActionButton
          label="Duplicate"
          icon={CopyIcon}
          onPress={() =>
            navigation.replace('TemplateEditor', { templateId: template.id, isDuplicate: true })
          }
        />
      </ScreenFooter>
    </StackScreen>
  );
}
