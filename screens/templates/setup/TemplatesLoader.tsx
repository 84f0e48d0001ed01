import type { Template } from '@sidetowel/shared';
import type { ReactElement } from 'react';
import { FallbackScreen } from '../../../components/layout/FallbackScreen';
import { getUsableData, type QueryResult } from '../../../components/QueryFallback';
import { useListTemplatesQuery } from '../../../store/endpoints/templates';

interface TemplatesLoaderProps {
  /** The title of the screen that shows until the templates have loaded. */
  title: string;
  children(templates: Template[], query: QueryResult): ReactElement;
}

export function TemplatesLoader({ title, children }: TemplatesLoaderProps) {
  const query = useListTemplatesQuery();
  const templates = getUsableData(query);
  return templates ? children(templates, query) : <FallbackScreen title={title} query={query} />;
}
