// Each has 60 characters.
export const LONG_NAME =
  'María de los Ángeles Wolfeschlegelsteinhausenbergerdorff-Paz';
export const LONG_TITLE =
  'The Marigold Coffee Roastery and Neighbourhood Bakehouse Bar';
