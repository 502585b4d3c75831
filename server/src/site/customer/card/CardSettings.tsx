import type {ActiveCard} from '../../../features/cards/cardDescription';
import {Button} from '../../components/Button';
import {LinkButton} from '../../components/LinkButton';
import {Panel} from '../../components/Panel';
import {Form} from '../../forms/Form';
import {getUrlPath} from '../../paths';

interface CardSettingsProps {
  card: ActiveCard;
}

export function CardSettings({card: {url, acceptsUpdates}}: CardSettingsProps) {
  const cardPath = getUrlPath(url);
  return (
    <Panel
      title="Settings"
      description={
        acceptsUpdates
          ? 'News and offers appear on this card.'
          : 'You get no news or offers.'
      }>
      <Form action={`${cardPath}/updates`}>
        <input
          type="hidden"
          name="acceptsUpdates"
          value={String(!acceptsUpdates)}
        />
        <Button variant="secondary">
          {acceptsUpdates ? 'Turn updates off' : 'Turn updates on'}
        </Button>
      </Form>
      <LinkButton variant="text" href={`${cardPath}/leave`}>
        Leave the programme
      </LinkButton>
    </Panel>
  );
}
