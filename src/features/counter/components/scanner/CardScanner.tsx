import {useNavigation} from '@react-navigation/native';
import {
  type CardLookup,
  classifyScannedCode,
  counterEndpoints,
  Refusal,
} from '@stampwell/domain';
import type {BarcodeType} from 'expo-camera';
import {useState} from 'react';
import {Button} from '../../../../components/ui/Button';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import {describeError} from '../../../../services/api/errors';
import {useBrand, useServices} from '../../../../store/context';
import {
  summarizeLookupError,
  summarizeUnknownCode,
} from '../../summaries/summarizeCardScan';
import type {ResultSummary} from '../../summaries/resultSummary';
import {CardCodeField} from './CardCodeField';
import {ScannerLayout} from './ScannerLayout';
import {ScanResult} from './ScanResult';

/** Cards imported from another system can carry a linear barcode. */
const CARD_BARCODE_TYPES: BarcodeType[] = [
  'qr',
  'code128',
  'code39',
  'ean13',
  'ean8',
  'upc_a',
];
const UPC_A_PATTERN = /^\d{12}$/;

interface CardScannerProps {
  onFound(customer: CardLookup): void;
}

export function CardScanner({onFound}: CardScannerProps) {
  const navigation = useNavigation();
  const brand = useBrand();
  const {api, haptics} = useServices();
  const [isLookingUp, setIsLookingUp] = useState(false);
  const [errorSummary, setErrorSummary] = useState<ResultSummary>();

  const {control, formState, setError, submit} = useSchemaForm({
    schema: counterEndpoints.lookUpCard.params,
    defaultValues: {numberOrMobile: ''},
    onSubmit: ({numberOrMobile}): Promise<void> =>
      openCard(numberOrMobile).catch(error =>
        setError('numberOrMobile', {message: describeError(error)}),
      ),
  });

  // This read bypasses the cache: a stale balance must not be acted on.
  async function openCard(numberOrMobile: string) {
    onFound(await api.counter.lookUpCard({params: {numberOrMobile}}));
  }

  // A phone reports an EAN-13 that starts with 0 as UPC-A, without that digit.
  async function openScannedCard(code: string) {
    try {
      await openCard(code);
    } catch (error) {
      const isNotFound = error instanceof Refusal && error.code === 'not_found';
      if (!isNotFound || !UPC_A_PATTERN.test(code)) throw error;
      await openCard(`0${code}`);
    }
  }

  async function handleRead(code: string) {
    if (classifyScannedCode(code) === 'ticket') {
      setErrorSummary(summarizeUnknownCode(code, brand));
      return;
    }
    haptics.play('selection');
    setIsLookingUp(true);
    try {
      await openScannedCard(code);
    } catch (error) {
      setErrorSummary(summarizeLookupError(error, code, brand));
      setIsLookingUp(false);
    }
  }

  return (
    <ScannerLayout
      title="Scan card"
      instruction="Point at the code on their card"
      barcodeTypes={CARD_BARCODE_TYPES}
      isBusy={isLookingUp || formState.isSubmitting}
      onRead={handleRead}
      onClose={navigation.goBack}
      result={
        errorSummary && (
          <ScanResult
            summary={errorSummary}
            mainAction={{
              label: 'Scan again',
              onPress: () => setErrorSummary(undefined),
            }}
          />
        )
      }
      manualEntry={
        <CardCodeField
          control={control}
          name="numberOrMobile"
          label="Card number or mobile"

          readOnly={isLookingUp}
          onSubmitEditing={submit}
          trailing={
            <Button
              label="Find"
              icon="magnify"
              isLoading={formState.isSubmitting}
              isDisabled={isLookingUp}
              onPress={submit}
            />
          }
        />
      }
    />
  );
}
