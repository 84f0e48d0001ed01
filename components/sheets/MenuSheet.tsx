import { useRef } from 'react';
import { ScrollView } from 'react-native';
import type { LucideIcon } from '../icons';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  actions: MenuAction[];
}

/** Runs the chosen action after the sheet has closed, so that the action can open another. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps) {
  const chosenActionRef = useRef<MenuAction>(null);

  function chooseAction(action: MenuAction) {
    chosenActionRef.current = action;
    sheetProps.onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <ScrollView>
        <RowGroup>
          {actions.map(action => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'brand'}
              trailing={null}
              onPress={() => chooseAction(action)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </Sheet>
  );
}
