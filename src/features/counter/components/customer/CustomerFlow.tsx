import type {CardLookup} from '@stampwell/domain';
import {useState} from 'react';
import {useBackOverride} from '../../hooks/useBackOverride';
import {useCounterCustomer} from '../../hooks/useCounterCustomer';
import type {CounterResult} from '../../summaries/summarizeCounterResult';
import {BillStep} from './BillStep';
import {OverviewStep} from './OverviewStep';
import {type FinishButton, ResultStep} from './ResultStep';

type Step =
  | {name: 'overview' | 'bill'}
  | {name: 'result'; result: CounterResult; receivedAt: number};

interface CustomerFlowProps {
  card: CardLookup;
  /** Replaces "Next customer" under a result. */
  finishButton?: FinishButton;
  /** Returns to where the customer was found. */
  onFinish(): void;
}

export function CustomerFlow({
  card,
  finishButton,
  onFinish,
}: CustomerFlowProps) {
  const {customer, setCustomer} = useCounterCustomer(card);
  const [step, setStep] = useState<Step>({name: 'overview'});

  function showOverview() {
    setStep({name: 'overview'});
  }

  function showResult(result: CounterResult) {
    setCustomer(result.customer);
    setStep({name: 'result', result, receivedAt: Date.now()});
  }

  useBackOverride(step.name === 'bill' ? showOverview : onFinish);

  switch (step.name) {
    case 'overview':
      return (
        <OverviewStep
          customer={customer}
          isLegacyCard={card.isLegacyCard ?? false}
          onRecordBill={() => setStep({name: 'bill'})}
          onResult={showResult}
          onClose={onFinish}
        />
      );
    case 'bill':
      return (
        <BillStep
          customer={customer}
          onResult={showResult}
          onBack={showOverview}
        />
      );
    case 'result':
      return (
        <ResultStep
          key={step.receivedAt}
          result={step.result}
          receivedAt={step.receivedAt}
          onResult={showResult}
          onBack={showOverview}
          finishButton={finishButton}
          onFinish={onFinish}
        />
      );
  }
}
