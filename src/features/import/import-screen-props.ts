/** The header and frame that the loading, pick and preview states share. */
export const IMPORT_SCREEN_PROPS = {
  title: 'Import points',
  frame: 'modal',
  dismissLabel: 'Cancel',
} as const;
