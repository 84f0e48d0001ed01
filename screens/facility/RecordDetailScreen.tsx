import { canManage } from '@sidetowel/shared';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { PencilIcon } from '../../components/icons';
import { ScreenFooter } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import type { QueryResult } from '../../components/QueryFallback';
import { useLocations } from '../../hooks/useLocations';
import { useUser } from '../../hooks/useUser';

interface RecordDetailScreenProps {
  title: string;
  locationId?: string;
  query: QueryResult;
  /** Offered to owners and managers, as is `removalButton`. */
  onEdit?(): void;
  removalButton?: ReactNode;
  mainButton?: ReactNode;
  children: ReactNode;
}

export function RecordDetailScreen({
  title,
  locationId,
  query,
  onEdit,
  removalButton,
  mainButton,
  children,
}: RecordDetailScreenProps) {
  const canEdit = canManage(useUser());
  const { locationsById } = useLocations();
  return (
    <StackScreen
      title={title}
      subtitle={locationId && locationsById.get(locationId)?.name}
      query={query}
      headerAction={
        canEdit &&
        onEdit && <IconButton icon={PencilIcon} label="Edit" isOutlined onPress={onEdit} />
      }
    >
      <ScrollContent query={query}>
        {children}
        {canEdit && removalButton}
      </ScrollContent>
      {mainButton ? <ScreenFooter>{mainButton}</ScreenFooter> : null}
    </StackScreen>
  );
}
