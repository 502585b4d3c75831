import {useNavigation} from '@react-navigation/native';
import type {PostingResult} from '@stampwell/domain';
import {useEffect, useState} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type * as z from 'zod';
import {useAction} from '../../../hooks/useAction';
import {useLatestCallback} from '../../../hooks/useLatestCallback';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {ApiCall, IdempotencyOptions} from '../../../services/api/types';
import {useBrand, useQueryStore, useServices} from '../../../store/context';
import {showToast} from '../../../utils/showToast';
import {describeResult} from '../describeCorrection';

interface CorrectionOptions<Input, Values, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** A refusal that it throws is shown in the form. `description` is as for `useAction`. */
  buildRequest(values: Output): {input: NoInfer<Input>; description: string};
  /** The title of the toast that confirms the correction. */
  savedTitle: string;
  /** Clears the cache once saved. For a correction that voids a card. */
  clearsCache?: boolean;
  /** Leaves the screen. */
  onSaved(): void;
}

/** A form whose submission is an idempotent action. Show it with `CorrectionLayout`. */
export function useCorrectionForm<
  Input extends IdempotencyOptions,
  Values extends FieldValues,
  Output,
>(
  call: ApiCall<Input, PostingResult>,
  options: CorrectionOptions<Input, Values, Output>,
) {
  const {schema, defaultValues, buildRequest, savedTitle, clearsCache} =
    options;
  const navigation = useNavigation();
  const brand = useBrand();
  const {haptics} = useServices();
  const clearCache = useQueryStore(state => state.clearCache);
  const [isSaved, setIsSaved] = useState(false);

  const form = useSchemaForm({
    schema,
    defaultValues,
    onSubmit(values): Promise<void> {
      const {input, description} = buildRequest(values);
      Keyboard.dismiss();
      return action.run(input, description);
    },
  });
  const action = useAction(call, {
    onRefused: form.showError,
    onSaved(result) {
      if (clearsCache) clearCache();
      haptics.play('success');
      showToast({
        tone: 'success',
        title: savedTitle,
        message: describeResult(result, brand),
      });
      setIsSaved(true);
    },
  });

  // Leaving waits for the render that switches the `DiscardGuard` off.
  const closeScreen = useLatestCallback(options.onSaved);
  useEffect(() => {
    if (isSaved && navigation.isFocused()) closeScreen();
  }, [isSaved, navigation, closeScreen]);

  const readOnly = action.isUnresolved || isSaved;
  return {
    action,
    isSaved,
    hasUnsavedChanges: form.formState.isDirty && !readOnly,
    /** Spread on each field. */
    fieldProps: {control: form.control, readOnly},
    watch: form.watch,
    clearErrors: form.clearErrors,
    submit: form.submit,
  };
}
