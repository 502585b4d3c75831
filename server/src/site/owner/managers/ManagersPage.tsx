import {mdiAccountOutline} from '@mdi/js';
import {capitalize} from 'es-toolkit';
import type {Actor} from '../../../features/auth/actor';
import type {Membership} from '../../../features/brands/memberQueries';
import {Button} from '../../components/Button';
import {LinkButton} from '../../components/LinkButton';
import {ListRow} from '../../components/ListRow';
import {Panel} from '../../components/Panel';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {TextField} from '../../forms/TextField';
import {buildBrandPath} from '../../paths';
import {OwnerLayout} from '../OwnerLayout';

interface ManagersPageProps {
  actor: Actor;
  members: Membership[];
  notice?: string;
  form?: FormState;
}

export function ManagersPage({
  actor,
  members,
  notice,
  form,
}: ManagersPageProps) {
  const path = buildBrandPath(actor.brand.id, 'managers');
  return (
    <OwnerLayout
      actor={actor}
      section="managers"
      title="Managers"
      description="Managers can do all that you can, except change the set-up, managers and staff logins."
      notice={notice}>
      <div className="columns">
        <Panel title="Who has access">
          <ul className="list">
            {members.map(({id, email, role}) => (
              <ListRow
                key={id}
                icon={mdiAccountOutline}
                title={email}
                detail={capitalize(role)}>
                {role === 'manager' && (
                  <LinkButton
                    variant="text"
                    href={`${path}/${id}/remove`}
                    aria-label={`Remove ${email}`}>
                    Remove
                  </LinkButton>
                )}
              </ListRow>
            ))}
          </ul>
        </Panel>
        <Panel title="Add a manager">
          <Form action={path} state={form}>
            <TextField
              name="email"
              label="Email"
              hint="They sign in with it, here and in the app."
              type="email"
              autoComplete="off"
              required
            />
            <Button>Add manager</Button>
          </Form>
        </Panel>
      </div>
    </OwnerLayout>
  );
}
