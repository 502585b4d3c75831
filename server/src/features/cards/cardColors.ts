import {palette} from '@stampwell/domain';
import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const PREFERRED_TEXT_COLORS = [palette.card, palette.text];
/** Black has a contrast above 4.5 on every color on which white does not. */
const FALLBACK_TEXT_COLOR = '#000000';

/** A #RRGGBB text color with a WCAG contrast of at least 4.5 on `cardColor`. */
export function getCardTextColor(cardColor: string): string {
  return (
    PREFERRED_TEXT_COLORS.find(color => colord(color).isReadable(cardColor)) ??
    FALLBACK_TEXT_COLOR
  );
}
