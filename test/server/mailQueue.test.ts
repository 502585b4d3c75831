import {range} from 'es-toolkit';
import {runInTransaction} from '../../server/src/context';
import {sendEmailCode} from '../../server/src/features/auth/emailCodes';
import {enqueueMail} from '../../server/src/mail/mailJob';
import {setUpServer} from '../support/setUpServer';
import {createEmptyShop} from '../support/shop';
import {waitUntil} from '../support/waitUntil';

const BACKLOG_SIZE = 200;

const server = setUpServer();

test('a sign-in code is sent ahead of a backlog of other mail', async () => {
  const {ownerEmail} = await createEmptyShop(server);
  const isCodeMail = ({to}) => to.includes(ownerEmail);

  await runInTransaction(server.context, async tx => {
    for (const index of range(BACKLOG_SIZE)) {
      await enqueueMail(tx, {
        to: `manager${index}@example.com`,
        subject: 'A bill is waiting',
        text: 'Open Requests.',
      });
    }
    await sendEmailCode(tx, ownerEmail);
  });

  await waitUntil(() => server.inbox.messages.some(isCodeMail));
  expect(server.inbox.messages.findIndex(isCodeMail)).toBeLessThan(
    BACKLOG_SIZE / 10,
  );
});
