import {
  formatQuantity,
  MAX_UPDATES_PER_DAY,
  type UpdateInput,
  updateInputSchema,
} from '@stampwell/domain';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {DiscardGuard} from '../../../components/common/DiscardGuard';
import {Screen} from '../../../components/common/Screen';
import {ScrollContent} from '../../../components/common/ScrollContent';
import {StaleBanner} from '../../../components/common/StaleBanner';
import {AppText} from '../../../components/ui/AppText';
import {Dialog} from '../../../components/ui/Dialog';
import {useAction} from '../../../hooks/useAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {showToast} from '../../../utils/showToast';
import {LockScreenPreview} from '../components/LockScreenPreview';
import {MessageField} from '../components/MessageField';
import {SegmentPicker} from '../components/SegmentPicker';
import {SendButton} from '../components/SendButton';
import {describeSegment} from '../describeSegment';
import {useSegmentPreviews} from '../hooks/useSegmentPreviews';

export function ComposeUpdateScreen({navigation}: RouteProps<'ComposeUpdate'>) {
  const brand = useBrand();
  const [updateToConfirm, setUpdateToConfirm] = useState<UpdateInput>();
  const [isSent, setIsSent] = useState(false);

  const {control, watch, setValue, submit} = useSchemaForm({
    schema: updateInputSchema,
    defaultValues: {text: '', segment: 'all'},
    onSubmit: requestConfirmation,
  });
  const text = watch('text').trim();
  const segment = watch('segment');
  const previews = useSegmentPreviews();
  const preview = previews[segment];

  const sendUpdate = useAction(useApi().updates.sendUpdate, {
    onSaved({recipientCount}) {
      showToast({
        tone: 'success',
        title: `On its way to ${formatQuantity(recipientCount, 'customer')}`,
      });
      setIsSent(true);
    },
  });

  // Leaves after the render that turns `DiscardGuard` off.
  useEffect(() => {
    if (isSent) navigation.goBack();
  }, [isSent, navigation]);

  function requestConfirmation(update: UpdateInput): void {
    Keyboard.dismiss();
    void preview.refresh();
    setUpdateToConfirm(update);
  }

  async function confirmUpdate(body: UpdateInput) {
    await sendUpdate.run({body}, `Update “${body.text}”`);
    setUpdateToConfirm(undefined);
  }

  return (
    <Screen
      title="New update"
      subtitle={
        preview.data &&
        `${preview.data.remainingToday} of ${MAX_UPDATES_PER_DAY} left today`
      }
      onBack={navigation.goBack}
      footer={
        <SendButton
          preview={preview}
          sendAction={sendUpdate}
          onPress={submit}
        />
      }>
      <StaleBanner query={preview} />
      <ScrollContent>
        <MessageField control={control} readOnly={sendUpdate.isUnresolved} />
        <SegmentPicker
          previews={previews}
          value={segment}
          readOnly={sendUpdate.isUnresolved}
          onChange={value => setValue('segment', value)}
        />
        <LockScreenPreview text={text} />
      </ScrollContent>
      {updateToConfirm && preview.data && (
        <Dialog
          isVisible
          title={`Send to ${formatQuantity(preview.data.recipientCount, 'customer')}?`}
          message={`Group: ${describeSegment(segment, brand)}. An update cannot be taken back.`}
          confirmLabel="Send now"
          cancelLabel="Keep editing"
          isPending={sendUpdate.isPending}
          onConfirm={() => confirmUpdate(updateToConfirm)}
          onCancel={() => setUpdateToConfirm(undefined)}>
          <AppText variant="bodyBold">“{updateToConfirm.text}”</AppText>
        </Dialog>
      )}
      <DiscardGuard hasUnsavedChanges={text !== '' && !isSent} />
    </Screen>
  );
}
