import pluralize from 'pluralize';
import { useFormField } from '../../../hooks/useFormField';
import { FooterNotice } from '../FooterNotice';
import type { TemplateOffer } from './template-offers';

/** Says what happens to the selected templates whose due time has passed today, and offers the choice. */
export function LateOffersNotice({ selectedOffers }: { selectedOffers: TemplateOffer[] }) {
  const { value: defersLateTasks, setValue } = useFormField<boolean>('defersLateTasks');
  const lateOffers = selectedOffers.filter(offer => offer.lateStart);
  if (lateOffers.length === 0) return null;

  const deferrableCount = lateOffers.filter(offer => offer.canDefer).length;
  const pastDueCount = lateOffers.length - (defersLateTasks ? deferrableCount : 0);
  const cause = `Today’s time has passed for ${pluralize('template', lateOffers.length, true)}.`;
  const subject = lateOffers.length === 1 ? 'It' : 'They';
  const effect =
    pastDueCount === 0
      ? `${subject} will skip today.`
      : `${pastDueCount < lateOffers.length ? pastDueCount : subject} will start past due.`;
  const toggleAction = {
    label: defersLateTasks ? 'Include today' : 'Skip today',
    onPress: () => setValue(!defersLateTasks),
  };
  return (
    <FooterNotice
      tone={pastDueCount > 0 ? 'warn' : 'brand'}
      message={`${cause} ${effect}`}
      action={deferrableCount > 0 ? toggleAction : undefined}
    />
  );
}
