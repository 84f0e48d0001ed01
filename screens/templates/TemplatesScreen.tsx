import {
  CATEGORIES,
  CATEGORY_LABELS,
  matchesSearch,
  MINUTE_MS,
  type Category,
  type Template,
} from '@sidetowel/shared';
import { useMemo, useState } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { SearchField } from '../../components/forms/TextField';
import { ClipboardPenIcon, SparklesIcon } from '../../components/icons';
import { TabScreen, TabTitle } from '../../components/layout/TabScreen';
import { AddButton } from '../../components/lists/AddButton';
import { GroupedList, type ListSection } from '../../components/lists/GroupedList';
import { ListRow } from '../../components/lists/ListRow';
import { NoMatchMessage } from '../../components/lists/NoMatchMessage';
import { RowGroup } from '../../components/lists/RowGroup';
import { StatusMessage } from '../../components/StatusMessage';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { usePolling } from '../../hooks/usePolling';
import { useListTemplatesQuery } from '../../store/endpoints/templates';
import { TemplateRow } from './TemplateRow';

interface TemplateFilters {
  searchText: string;
  category?: Category;
}

const NO_FILTERS: TemplateFilters = { searchText: '' };

function matchesFilters(template: Template, { searchText, category }: TemplateFilters): boolean {
  if (category && template.category !== category) return false;
  return (
    matchesSearch(template.title, searchText) ||
    template.items.some(item => matchesSearch(item.label, searchText))
  );
}

function groupTemplates(templates: Template[]): ListSection<Template>[] {
  return [
    ...CATEGORIES.map(category => ({
      title: CATEGORY_LABELS[category],
      items: templates.filter(template => !template.archived && template.category === category),
    })),
    { title: 'Archived', items: templates.filter(template => template.archived) },
  ];
}

export function TemplatesScreen() {
  const { navigate } = useAppNavigation();
  const now = useNow();
  const locationId = useLocations().selectedLocation?.id;
  const query = useListTemplatesQuery(undefined, usePolling(MINUTE_MS));
  const [filters, setFilters] = useState(NO_FILTERS);

  const templates = useMemo(
    () =>
      query.data?.filter(({ locationIds }) => !locationId || locationIds.includes(locationId)) ??
      [],
    [query.data, locationId],
  );
  const sections = useMemo(
    () => groupTemplates(templates.filter(template => matchesFilters(template, filters))),
    [templates, filters],
  );
  const hasTemplates = templates.length > 0;
  const openEditor = () => navigate('TemplateEditor');

  const filterControls = (
    <>
      <SearchField
        label="Search templates"
        value={filters.searchText}
        onChangeText={searchText => setFilters({ ...filters, searchText })}
      />
      <ChipRow>
        {[undefined, ...CATEGORIES].map(category => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={category ? CATEGORY_LABELS[category] : 'All'}
            isSelected={filters.category === category}
            onPress={() => setFilters({ ...filters, category })}
          />
        ))}
      </ChipRow>
    </>
  );
  const emptyMessage = hasTemplates ? (
    <NoMatchMessage onClearFilters={() => setFilters(NO_FILTERS)} />
  ) : (
    <StatusMessage
      icon={ClipboardPenIcon}
      title="No templates yet"
      message="A template says what to check and when. Sidetowel turns it into each day’s tasks."
      action={{ label: 'Add a template', onPress: openEditor }}
    />
  );

  return (
    <TabScreen query={query}>
      <GroupedList
        query={query}
        sections={sections}
        renderItem={template => <TemplateRow template={template} now={now} />}
        header={
          <>
            <TabTitle
              title="Templates"
              action={<AddButton recordType="template" onPress={openEditor} />}
            />
            {hasTemplates && filterControls}
          </>
        }
        emptyMessage={emptyMessage}
        footer={
          <RowGroup>
            <ListRow
              icon={SparklesIcon}
              title="Starter templates"
              subtitle="Ready-made logs and checklists"
              onPress={() => navigate('StarterTemplates')}
            />
          </RowGroup>
        }
      />
    </TabScreen>
  );
}
