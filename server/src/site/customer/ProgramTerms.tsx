import type {Brand} from '@stampwell/domain';
import {describeGiftLifetime, describeOffer} from '../programText';

interface ProgramTermsProps {
  brand: Brand;
}

export function ProgramTerms({brand}: ProgramTermsProps) {
  return (
    <details className="panel">
      <summary>
        {brand.terms ? 'How it works, and terms' : 'How it works'}
      </summary>
      <div className="stack">
        <p>{describeOffer(brand)}</p>
        <p>Show your card each time you pay. {describeGiftLifetime(brand)}</p>
        {brand.terms && <p className="terms hint">{brand.terms}</p>}
      </div>
    </details>
  );
}
