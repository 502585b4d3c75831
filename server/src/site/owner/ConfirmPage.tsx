import type {ReactNode} from 'react';
import type {Actor} from '../../features/auth/actor';
import {Button} from '../components/Button';
import {LinkButton} from '../components/LinkButton';
import {Form} from '../forms/Form';
import type {FormState} from '../forms/formState';
import type {Section} from './navigation';
import {OwnerLayout} from './OwnerLayout';

interface ConfirmPageProps {
  actor: Actor;
  section: Section;
  /** The button's label, which is also asked as the page's title. */
  actionLabel: string;
  /** The name of what the action applies to. */
  subject: string;
  backPath: string;
  form?: FormState;
  /** The consequences. */
  children: ReactNode;
}

/** Asks before a destructive action, and posts to its own URL. */
export function ConfirmPage({
  actor,
  section,
  actionLabel,
  subject,
  backPath,
  form,
  children,
}: ConfirmPageProps) {
  return (
    <OwnerLayout actor={actor} section={section} title={`${actionLabel}?`}>
      <Form state={form} className="panel stack narrow">
        <h2>
          <bdi>{subject}</bdi>
        </h2>
        <p>{children}</p>
        <div className="actions">
          <Button variant="danger">{actionLabel}</Button>
          <LinkButton href={backPath}>Go back</LinkButton>
        </div>
      </Form>
    </OwnerLayout>
  );
}
