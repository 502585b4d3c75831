import {palette} from '@stampwell/domain';
import {useContext} from 'react';
import {LOGO_FORMATS, MAX_LOGO_MEGABYTES} from '../../../features/brands/logos';
import {Panel} from '../../components/Panel';
import {Field} from '../../forms/Field';
import {FileField} from '../../forms/FileField';
import {FormContext} from '../../forms/formState';
import type {UploadOptions} from '../../forms/uploads';

export const LOGO_UPLOAD: UploadOptions = {
  fieldName: 'logo',
  maxMegabytes: MAX_LOGO_MEGABYTES,
};

const SWATCHES = {
  Aubergine: palette.primary,
  Espresso: '#3E2723',
  Forest: '#14532D',
  Ocean: '#0B4F8A',
  Terracotta: '#B4451F',
  Marigold: '#F5B324',
  Blush: '#F7CFD3',
  Cream: '#F4EBDA',
};

interface DesignFieldsProps {
  hasLogo: boolean;
}

export function DesignFields({hasLogo}: DesignFieldsProps) {
  const {values, message} = useContext(FormContext);
  return (
    <Panel title="The look of your card">
      <Field
        name="cardColor"
        label="Card colour"
        hint="Any colour works: the text turns light or dark to stay readable.">
        {attributes => (
          <div className="swatches">
            <input {...attributes} type="color" />
            {Object.entries(SWATCHES).map(([name, color]) => (
              <button
                key={name}
                type="button"
                data-swatch={color}
                aria-label={name}
                hidden>
                <svg viewBox="0 0 2 2" aria-hidden="true">
                  <circle cx="1" cy="1" r="1" fill={color} />
                </svg>
              </button>
            ))}
          </div>
        )}
      </Field>
      {hasLogo && (
        <label className="choice">
          <input
            type="checkbox"
            name="removeLogo"
            defaultChecked={Boolean(values.removeLogo)}
          />
          Remove the current logo
        </label>
      )}
      <FileField
        name={LOGO_UPLOAD.fieldName}
        label={hasLogo ? 'New logo' : 'Logo'}
        hint={
          message
            ? 'If you had chosen a logo, choose it again.'
            : `PNG, JPEG, WebP or GIF, up to ${MAX_LOGO_MEGABYTES} MB. A square one works best.`
        }
        isOptional
        accept={LOGO_FORMATS.map(format => `image/${format}`).join()}
      />
    </Panel>
  );
}
