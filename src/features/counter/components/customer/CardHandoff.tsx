import type {CounterCustomer} from '@stampwell/domain';
import {useState} from 'react';
import {TaskError} from '../../../../components/common/TaskError';
import {AppText} from '../../../../components/ui/AppText';
import {Button} from '../../../../components/ui/Button';
import {Notice} from '../../../../components/ui/Notice';
import {useAsyncTask} from '../../../../hooks/useAsyncTask';
import {useMutation} from '../../../../hooks/useMutation';
import {useSecondsLeft} from '../../../../hooks/useSecondsLeft';
import {useApi} from '../../../../store/context';
import {HandoffQr} from './HandoffQr';

interface CardHandoffProps {
  customer: CounterCustomer;
}

/** Creates and shows the single-use QR that opens a customer's card on their own phone. */
export function CardHandoff({customer}: CardHandoffProps) {
  const createHandoff = useMutation(useApi().counter.createCardHandoff);
  const [handoff, setHandoff] = useState<{url: string; expiresAt: number}>();
  const task = useAsyncTask();
  const secondsLeft = useSecondsLeft(handoff?.expiresAt ?? 0);

  async function showQr() {
    const {url, expiresInSeconds} = await createHandoff.run({
      params: {id: customer.id},
    });
    setHandoff({url, expiresAt: Date.now() + expiresInSeconds * 1000});
  }

  if (handoff && secondsLeft > 0)
    return <HandoffQr url={handoff.url} secondsLeft={secondsLeft} />;

  return (
    <>
      <AppText color="textMuted">
        Whoever scans the QR gets this card, so check that you are talking to{' '}
        <AppText variant="bodyBold">{customer.name}</AppText>. Managers can see
        who showed it.
      </AppText>
      {handoff && <Notice tone="warning" title="That QR has expired" />}
      <TaskError task={task} />
      <Button
        label={handoff ? 'Show a new QR' : 'Show the QR'}
        icon="qrcode"
        isLoading={task.isPending}
        onPress={() => task.run(showQr)}
      />
    </>
  );
}
