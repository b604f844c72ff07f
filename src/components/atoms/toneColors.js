/** Theme color keys of each `tone` prop. */
export const TONE_COLORS = {
  neutral: { content: 'textSecondary', container: 'neutralContainer' },
  primary: { content: 'primary', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};
