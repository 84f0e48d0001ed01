import { CATEGORIES, CATEGORY_LABELS } from '@sidetowel/shared';
import pluralize from 'pluralize';
import { useMemo, type ReactNode } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ClipboardPenIcon } from '../../../components/icons';
import type { StackScreenProps } from '../../../components/layout/StackScreen';
import { GroupedList } from '../../../components/lists/GroupedList';
import type { QueryResult } from '../../../components/QueryFallback';
import { StatusMessage } from '../../../components/StatusMessage';
import type { ApiForm } from '../../../hooks/useApiForm';
import { LateOffersNotice } from './LateOffersNotice';
import { OfferRow } from './OfferRow';
import { filterSelectedOffers, type TemplateOffer } from './template-offers';
import type { OfferValues } from './useOfferForm';

interface OfferFormProps extends Pick<StackScreenProps, 'title' | 'subtitle'> {
  form: ApiForm<OfferValues>;
  offers: TemplateOffer[];
  query: QueryResult;
  header: ReactNode;
  onSkip?(): void;
}

/** A checklist of templates to add, by category. */
export function OfferForm({ form, offers, query, header, onSkip, ...screenProps }: OfferFormProps) {
  const { selectedIds } = form.values;
  const { setFieldValue } = form;
  const selectedOffers = filterSelectedOffers(offers, selectedIds);

  const sections = useMemo(
    () =>
      CATEGORIES.map(category => {
        const items = offers.filter(offer => offer.template.category === category);
        const availableIds = items.filter(offer => !offer.isAlreadyAdded).map(offer => offer.id);
        const otherIds = selectedIds.filter(id => !availableIds.includes(id));
        const isFullySelected = availableIds.every(id => selectedIds.includes(id));
        const toggleAction = {
          label: isFullySelected ? 'Clear' : 'Select all',
          onPress: () =>
            setFieldValue(
              'selectedIds',
              isFullySelected ? otherIds : [...otherIds, ...availableIds],
            ),
        };
        return {
          title: CATEGORY_LABELS[category],
          items,
          action: availableIds.length > 2 ? toggleAction : undefined,
        };
      }),
    [offers, selectedIds, setFieldValue],
  );

  return (
    <FormScreen
      {...screenProps}
      query={query}
      form={form}
      hasOwnScrollView
      headerAction={
        onSkip && <ActionButton label="Not now" variant="text" size="small" onPress={onSkip} />
      }
      submitLabel={
        selectedOffers.length > 0
          ? `Add ${pluralize('template', selectedOffers.length, true)}`
          : 'Add templates'
      }
      submitVariant={selectedOffers.length > 0 ? 'primary' : 'blocked'}
      footerNote={<LateOffersNotice selectedOffers={selectedOffers} />}
    >
      <GroupedList
        query={query}
        sections={sections}
        header={header}
        renderItem={offer => <OfferRow offer={offer} />}
        emptyMessage={
          <StatusMessage
            icon={ClipboardPenIcon}
            title="Nothing to add"
            message="Write a template or choose a starter on the Templates tab."
          />
        }
      />
    </FormScreen>
  );
}
