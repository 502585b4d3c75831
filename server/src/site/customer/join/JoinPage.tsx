import type {Brand} from '@stampwell/domain';
import {BrandMark} from '../../components/BrandMark';
import {Button} from '../../components/Button';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {TextField} from '../../forms/TextField';
import {getUrlPath} from '../../paths';
import {describeOffer} from '../../programText';
import {CustomerLayout} from '../CustomerLayout';
import {NameField} from '../NameField';
import {ProgramTerms} from '../ProgramTerms';
import {BirthdayFields} from './BirthdayFields';

interface JoinPageProps {
  brand: Brand;
  form?: FormState;
}

export function JoinPage({brand, form}: JoinPageProps) {
  return (
    <CustomerLayout brand={brand} title="Get your card">
      <header className="pass">
        <BrandMark brand={brand} />
        <div>
          <h1>Get your loyalty card</h1>
          <p>{describeOffer(brand)}</p>
        </div>
      </header>
      <Form
        action={getUrlPath(brand.joinUrl)}
        state={form}
        className="panel stack">
        <NameField />
        <TextField
          name="mobile"
          label="Mobile number"
          type="tel"
          autoComplete="tel"
          required
        />
        <TextField
          name="email"
          label="Email"
          hint="To get your card back if you lose it."
          isOptional
          type="email"
          autoComplete="email"
        />
        <BirthdayFields />
        <Button>Join and get my card</Button>
        <p className="hint">
          <bdi>{brand.name}</bdi> keeps these details with your purchases, to
          run your card and to show its updates on it. You can turn updates off,
          or leave and erase your details, from the card.
        </p>
      </Form>
      <ProgramTerms brand={brand} />
    </CustomerLayout>
  );
}
