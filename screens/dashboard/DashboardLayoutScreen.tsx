import {
  completeDashboardLayout,
  updateProfileSchema,
  type DashboardCardId,
  type DashboardLayout,
} from '@sidetowel/shared';
import { ActionButton } from '../../components/ActionButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { moveItem } from '../../components/reorder/reorder-math';
import { ReorderList } from '../../components/reorder/ReorderList';
import { Typography } from '../../components/Typography';
import { useApiForm } from '../../hooks/useApiForm';
import { useLocations } from '../../hooks/useLocations';
import { useSavedHandler } from '../../hooks/useSavedHandler';
import { useUser } from '../../hooks/useUser';
import { useSaveProfileMutation } from '../../store/endpoints/profile';
import { CARD_TITLES } from './dashboard-card';
import { LayoutRow } from './LayoutRow';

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
