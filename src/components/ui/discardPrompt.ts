/** The question asked before typed text is thrown away. */
export const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};
