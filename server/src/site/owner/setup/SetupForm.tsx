import type {Brand} from '@stampwell/domain';
import {Button} from '../../components/Button';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {buildBrandPath, CARD_PREVIEW_PATH, NEW_BRAND_PATH} from '../../paths';
import {AdvancedFields} from './AdvancedFields';
import {BrandFields} from './BrandFields';
import {CardPreview} from './CardPreview';
import {DesignFields} from './DesignFields';
import {ProgramFields} from './ProgramFields';

interface SetupFormProps {
  form: FormState;
  /** Undefined for a first set-up. */
  brand?: Brand;
  /** Whether the ledger has entries, which fixes the currency and the program type. */
  hasEntries?: boolean;
}

export function SetupForm({form, brand, hasEntries = false}: SetupFormProps) {
  const isPristine = !brand && !form.message;
  return (
    <Form
      action={brand ? buildBrandPath(brand.id, 'setup') : NEW_BRAND_PATH}
      state={form}
      hasUpload>
      <div
        id="setup"
        className="columns setup"
        data-preview-url={CARD_PREVIEW_PATH}
        data-pristine={isPristine || undefined}>
        <div className="stack">
          <BrandFields hasEntries={hasEntries} />
          <ProgramFields hasEntries={hasEntries} />
          <AdvancedFields isOpen={!isPristine} />
          <DesignFields hasLogo={Boolean(brand?.logoUrl)} />
        </div>
        <figure className="card-figure">
          <CardPreview values={form.values} logoUrl={brand?.logoUrl ?? null} />
          <figcaption className="hint">
            Your card, as customers will see it
          </figcaption>
        </figure>
        <Button>{brand ? 'Save changes' : 'Create my card'}</Button>
      </div>
    </Form>
  );
}
