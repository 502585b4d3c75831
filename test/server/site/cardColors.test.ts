import {colord} from 'colord';
import fc from 'fast-check';
import {getCardTextColor} from '../../../server/src/features/cards/cardColors';

test('text has a contrast of at least 4.5 on any card color', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), rgb => {
      const cardColor = `#${rgb.toString(16).padStart(6, '0')}`;

      expect(
        colord(getCardTextColor(cardColor)).contrast(cardColor),
      ).toBeGreaterThanOrEqual(4.5);
    }),
    {numRuns: 5000},
  );
});
