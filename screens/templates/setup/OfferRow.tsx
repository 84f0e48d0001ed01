import pluralize from 'pluralize';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { CheckIcon, EyeIcon, SquareCheckIcon, SquareIcon } from '../../../components/icons';
import { joinDetails, ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { toggleValue } from '../../../components/toggle-value';
import { useFormField } from '../../../hooks/useFormField';
import { describeSchedule } from '../template-text';
import { TemplateSummary } from '../TemplateSummary';
import type { TemplateOffer } from './template-offers';

function PreviewButton({ template }: Pick<TemplateOffer, 'template'>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EyeIcon}
        label={`Preview ${template.title}`}
        color="steel"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={template.title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ScrollView tabIndex={0}>
          <TemplateSummary template={template} />
        </ScrollView>
      </Sheet>
    </>
  );
}

export function OfferRow({ offer: { id, template, isAlreadyAdded } }: { offer: TemplateOffer }) {
  const { value: selectedIds, setValue: setSelectedIds } = useFormField<string[]>('selectedIds');
  const isSelected = selectedIds.includes(id);
  const previewButton = <PreviewButton template={template} />;

  if (isAlreadyAdded) {
    return (
      <ListRow
        leading={<Icon icon={CheckIcon} color="safe" size="large" />}
        title={template.title}
        subtitle="Already added"
        subtitleColor="safe"
        accessory={previewButton}
      />
    );
  }
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={
        <Icon
          icon={isSelected ? SquareCheckIcon : SquareIcon}
          color={isSelected ? 'stripe' : 'steel'}
          size="large"
        />
      }
      title={template.title}
      subtitle={joinDetails(
        describeSchedule(template),
        pluralize('item', template.items.length, true),
      )}
      onPress={() => setSelectedIds(toggleValue(selectedIds, id))}
      accessory={previewButton}
    />
  );
}
