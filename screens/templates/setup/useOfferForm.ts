import type { Template } from '@sidetowel/shared';
import pluralize from 'pluralize';
import { z } from 'zod';
import { useApiForm } from '../../../hooks/useApiForm';
import { useFeedback } from '../../../hooks/useFeedback';
import { useAppNavigation } from '../../../hooks/useNavigation';
import {
  useLazyListTemplatesQuery,
  useSaveTemplatesMutation,
  type TemplateWrite,
} from '../../../store/endpoints/templates';
import { filterSelectedOffers, type TemplateOffer } from './template-offers';

const offerValuesSchema = z.object({
  locationIds: z.array(z.string()).min(1, 'Choose at least one location'),
  selectedIds: z.array(z.string()).min(1, 'Choose at least one template'),
  defersLateTasks: z.boolean(),
});
export type OfferValues = z.output<typeof offerValuesSchema>;

interface OfferFormOptions<Offer> {
  initialValues: Omit<OfferValues, 'defersLateTasks'>;
  listOffers(templates: Template[], locationIds: string[]): Offer[];
  toWrite(offer: Offer, defersLateTasks: boolean, templates: Template[]): TemplateWrite;
  closeForm(): void;
}

export function useOfferForm<Offer extends TemplateOffer>({
  initialValues,
  listOffers,
  toWrite,
  closeForm,
}: OfferFormOptions<Offer>) {
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const [fetchTemplates] = useLazyListTemplatesQuery();
  const [saveTemplates] = useSaveTemplatesMutation();

  return useApiForm<OfferValues, OfferValues, number>({
    initialValues: { ...initialValues, defersLateTasks: true },
    schema: offerValuesSchema,
    async save({ locationIds, selectedIds, defersLateTasks }) {
      // A fresh list keeps a retry from adding again what an interrupted save has already added.
      const templates = await fetchTemplates().unwrap();
      const offers = listOffers(templates, locationIds);
      const writes = filterSelectedOffers(offers, selectedIds).map(offer =>
        toWrite(offer, defersLateTasks, templates),
      );
      await saveTemplates(writes).unwrap();
      return writes.length;
    },
    onSaved(addedCount) {
      showToast(
        addedCount > 0 ? `${pluralize('template', addedCount, true)} added` : 'Already added',
      );
      if (navigation.isFocused()) closeForm();
    },
  });
}
