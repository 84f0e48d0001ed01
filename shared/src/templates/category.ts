export const CATEGORIES = [
  'food_safety',
  'cleaning',
  'opening_closing',
  'equipment_pm',
  'third_party_service',
  'document_renewal',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  food_safety: 'Food safety',
  cleaning: 'Cleaning',
  opening_closing: 'Opening/Closing checklist',
  equipment_pm: 'Equipment PM',
  third_party_service: 'Third-party service',
  document_renewal: 'Document renewal',
};
