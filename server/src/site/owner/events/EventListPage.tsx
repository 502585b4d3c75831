import {mdiCalendarStarOutline, mdiPlus} from '@mdi/js';
import {type BrandEvent, formatQuantity, type Page} from '@stampwell/domain';
import {capitalize} from 'es-toolkit';
import {formatEventTime} from '../../../dateFormats';
import type {Actor} from '../../../features/auth/actor';
import {EmptyState} from '../../components/EmptyState';
import {LinkButton} from '../../components/LinkButton';
import {ListRow} from '../../components/ListRow';
import {Panel} from '../../components/Panel';
import {Pill} from '../../components/Pill';
import {buildBrandPath, buildEventPath} from '../../paths';
import {OwnerLayout} from '../OwnerLayout';
import {Pager} from '../Pager';
import {EVENT_STATE_PILLS} from './statePills';

const PERIODS = ['upcoming', 'past'] as const;

interface EventListPageProps {
  actor: Actor;
  period: (typeof PERIODS)[number];
  cursor: string | undefined;
  page: Page<BrandEvent>;
}

export function EventListPage({
  actor,
  period,
  cursor,
  page,
}: EventListPageProps) {
  const path = buildBrandPath(actor.brand.id, 'events');
  return (
    <OwnerLayout
      actor={actor}
      section="events"
      title="Events"
      actions={
        <LinkButton variant="primary" icon={mdiPlus} href={`${path}/new`}>
          New event
        </LinkButton>
      }>
      <nav className="tabs" aria-label="Period">
        {PERIODS.map(value => (
          <a
            key={value}
            href={`${path}?period=${value}`}
            aria-current={value === period || undefined}>
            {capitalize(value)}
          </a>
        ))}
      </nav>
      <Panel>
        {page.items.length === 0 ? (
          <EmptyState
            icon={mdiCalendarStarOutline}
            title={`No ${period} events`}>
            Plan a tasting, a class or a late opening. Guests register from a
            link or from their card, and staff scan their tickets at the door.
          </EmptyState>
        ) : (
          <ul className="list">
            {page.items.map(event => (
              <ListRow
                key={event.id}
                icon={mdiCalendarStarOutline}
                title={event.title}
                detail={`${formatEventTime(event)} · ${formatQuantity(event.registeredCount, 'guest')}`}
                href={buildEventPath(event)}>
                <Pill {...EVENT_STATE_PILLS[event.state]} />
              </ListRow>
            ))}
          </ul>
        )}
      </Panel>
      <Pager
        path={path}
        filters={{period}}
        cursor={cursor}
        nextCursor={page.nextCursor}
      />
    </OwnerLayout>
  );
}
