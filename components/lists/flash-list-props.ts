/** The settings that every FlashList of the app shares. */
export const FLASH_LIST_PROPS = {
  // By default, the first screen of rows is rendered and measured two rows at a time.
  overrideProps: { initialDrawBatchSize: 12 },
  // New rows at the top, such as a task that has just become overdue, should come into view.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
} as const;
