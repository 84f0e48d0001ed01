import {
  completeDashboardLayout,
  updateProfileSchema,
  type DashboardCardId,
  type DashboardLayout,
} from '@sidetowel/shared';
import { Pressable, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { Icon } from '../../components/Icon';
import { SquareCheckIcon, SquareIcon } from '../../components/icons';
import { moveItem } from '../../components/reorder/reorder-math';
import { ReorderList } from '../../components/reorder/ReorderList';
import type { ReorderControls } from '../../components/reorder/ReorderRow';
import { Typography } from '../../components/Typography';
import { useApiForm } from '../../hooks/useApiForm';
import { useLocations } from '../../hooks/useLocations';
import { useSavedHandler } from '../../hooks/useSavedHandler';
import { useUser } from '../../hooks/useUser';
import { useSaveProfileMutation } from '../../store/endpoints/profile';
import { CARD_TITLES } from './dashboard-card';

interface LayoutRowProps extends ReorderControls {
  id: DashboardCardId;
  hidden: boolean;
  onToggle(): void;
}

/** Tighter than `ListRow`, so that a title fits beside three controls on a small phone. */
function LayoutRow({ id, hidden, onToggle, moveButtons, dragHandle }: LayoutRowProps) {
  return (
    <View className="flex-row items-center">
      <Pressable
        role="checkbox"
        aria-checked={!hidden}
        onPress={onToggle}
        className="min-h-14 flex-1 flex-row items-center gap-2 py-2 pl-3 active:bg-flour"
      >
        <Icon icon={hidden ? SquareIcon : SquareCheckIcon} color={hidden ? 'steel' : 'stripe'} />
        <Typography variant="bodyStrong" color={hidden ? 'steel' : 'iron'} className="flex-1">
          {CARD_TITLES[id]}
        </Typography>
      </Pressable>
      {moveButtons}
      {dragHandle}
    </View>
  );
}

export function DashboardLayoutScreen() {
  const user = useUser();
  const hasSeveralLocations = useLocations().locations.length > 1;
  const [saveProfile] = useSaveProfileMutation();

  function listAvailableCards(savedLayout: DashboardLayout | null): DashboardLayout {
    const cards = completeDashboardLayout(savedLayout);
    return cards.filter(card => card.id !== 'locations' || hasSeveralLocations);
  }

  const form = useApiForm({
    initialValues: { dashboardLayout: listAvailableCards(user.dashboardLayout) },
    schema: updateProfileSchema,
    save: input => saveProfile(input).unwrap(),
    onSaved: useSavedHandler('Dashboard saved'),
  });
  const layout = form.values.dashboardLayout;
  const setLayout = (dashboardLayout: DashboardLayout) => form.setValues({ dashboardLayout });
  const toggleCard = (id: DashboardCardId) =>
    setLayout(layout.map(card => (card.id === id ? { id, hidden: !card.hidden } : card)));

  return (
    <FormScreen
      title="Customize dashboard"
      subtitle="Only you see these changes"
      form={form}
      submitLabel="Save layout"
    >
      <Typography color="steel">
        Tap a card to hide or show it. Drag it or use the arrows to move it.
      </Typography>
      <ReorderList
        items={layout}
        getLabel={card => CARD_TITLES[card.id]}
        onMove={(fromIndex, toIndex) => setLayout(moveItem(layout, fromIndex, toIndex))}
        renderItem={(card, controls) => (
          <LayoutRow {...card} {...controls} onToggle={() => toggleCard(card.id)} />
        )}
      />
      <ActionButton
        label="Reset to default"
        variant="text"
        size="small"
        onPress={() => setLayout(listAvailableCards(null))}
      />
    </FormScreen>
  );
}
