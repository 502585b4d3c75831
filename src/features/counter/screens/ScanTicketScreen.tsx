import {
  type CheckInResult,
  classifyScannedCode,
  eventEndpoints,
} from '@stampwell/domain';
import type {BarcodeType} from 'expo-camera';
import {useState} from 'react';
import {FormField} from '../../../components/common/FormField';
import {Button} from '../../../components/ui/Button';
import {useAction} from '../../../hooks/useAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {RouteProps} from '../../../navigation/types';
import {useApi} from '../../../store/context';
import {CheckInPanel} from '../components/scanner/CheckInPanel';
import {ScanFailure} from '../components/scanner/ScanFailure';
import {ScannerLayout} from '../components/scanner/ScannerLayout';
import {useArrivalCount} from '../hooks/useArrivalCount';
import {useKeepScreenOn} from '../hooks/useKeepScreenOn';

const TICKET_BARCODE_TYPES: BarcodeType[] = ['qr'];

export function ScanTicketScreen({navigation}: RouteProps<'ScanTicket'>) {
  useKeepScreenOn();
  const {arrivalText, trackEvent} = useArrivalCount();
  const [checkIn, setCheckIn] = useState<CheckInResult>();

  const {control, reset, submit} = useSchemaForm({
    schema: eventEndpoints.checkInTicket.body,
    defaultValues: {code: ''},
    onSubmit: ({code}) => checkInGuest(code),
  });

  const checkInTicket = useAction(useApi().events.checkInTicket, {
    onSaved(result) {
      setCheckIn(result);
      if (result.event) trackEvent(result.event);
      // An unknown code stays in the field, to be corrected.
      if (result.ticket) reset();
    },
  });

  function checkInGuest(code: string): void {
    if (classifyScannedCode(code) === 'card') {
      setCheckIn({
        result: 'not_valid',
        reason: 'This is a loyalty card, not a ticket.',
      });
    } else {
      void checkInTicket.run({body: {code}}, 'Ticket scan');
    }
  }

  function renderResult() {
    const {failure, isPending, retry, clearFailure} = checkInTicket;
    if (failure)
      return (
        <ScanFailure
          failure={failure}
          isRetrying={isPending}
          onRetry={retry}
          onNext={clearFailure}
        />
      );
    return (
      checkIn && (
        <CheckInPanel
          checkIn={checkIn}
          onEventChange={trackEvent}
          onNext={() => setCheckIn(undefined)}
        />
      )
    );
  }

  return (
    <ScannerLayout
      title="Scan ticket"
      subtitle={arrivalText}
      instruction="Point at the code on their ticket"
      barcodeTypes={TICKET_BARCODE_TYPES}
      isBusy={checkInTicket.isPending}
      onRead={checkInGuest}
      onClose={navigation.goBack}
      result={renderResult()}
      manualEntry={
        <FormField
          control={control}
          name="code"
          label="Ticket code"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
          trailing={
            <Button
              label="Check in"
              isLoading={checkInTicket.isPending}
              onPress={submit}
            />
          }
        />
      }
    />
  );
}
