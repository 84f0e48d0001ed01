import type { Template } from '@sidetowel/shared';
import type { ReactElement } from 'react';
import { StackScreen } from '../../../components/layout/StackScreen';
import { getUsableData, QueryFallback, type QueryResult } from '../../../components/QueryFallback';
import { useListTemplatesQuery } from '../../../store/endpoints/templates';

interface TemplatesLoaderProps {
  /** The title of the screen that shows until the templates have loaded. */
  title: string;
  children(templates: Template[], query: QueryResult): ReactElement;
}

export function TemplatesLoader({ title, children }: TemplatesLoaderProps) {
  const query = useListTemplatesQuery();
  const templates = getUsableData(query);
  if (templates) return children(templates, query);
  return (
    <StackScreen title={title}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}
