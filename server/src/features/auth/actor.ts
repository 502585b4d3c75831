import type {Brand, Role} from '@stampwell/domain';

/** The member or staff login on whose behalf a service runs. */
export interface Actor {
  id: string;
  /** A login's name, or a member's email address. */
  name: string;
  role: Role;
  brand: Brand;
}

/** The actor as the two nullable foreign keys that tables use. */
export function splitActorId({id, role}: Actor) {
  return role === 'staff'
    ? {staffId: id, memberId: null}
    : {staffId: null, memberId: id};
}
