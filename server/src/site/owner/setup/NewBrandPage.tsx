import {assetUrls} from '../../assets/assets';
import type {FormState} from '../../forms/formState';
import {AccountLayout} from '../AccountLayout';
import {getPreviewColor} from './CardPreview';
import {SetupForm} from './SetupForm';

interface NewBrandPageProps {
  form: FormState;
}

export function NewBrandPage({form}: NewBrandPageProps) {
  return (
    <AccountLayout
      title="Make your loyalty card"
      description="Give it a name and check our suggestions. You can come back to them later."
      cardColor={getPreviewColor(form.values)}
      head={<script type="module" src={assetUrls.setupScript} />}>
      <SetupForm form={form} />
    </AccountLayout>
  );
}
