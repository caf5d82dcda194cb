import demoLogins from '../../../dev/demoLogins.json';
import type { Role } from '../../src/domain/enums';
import { Staff } from '../../src/models/Staff';
import { User } from '../../src/models/User';
import { hashPassword } from '../../src/services/account/passwordService';
import type { Actor, ActorBranch } from '../../src/services/context';
import { trackChange } from '../../src/services/sync/changeLog';
import { registerDevice } from '../../src/services/sync/deviceService';
import type { DemoUser, Simulation } from './Simulation';

export function getDemoLogin(role: Role): (typeof demoLogins)[number] {
  const login = demoLogins.find((candidate) => candidate.role === role);
  if (!login) throw new Error(`demoLogins.json has no login for role ${role}`);
  return login;
}

export async function addDevice(
  simulation: Simulation,
  actor: Actor,
  name: string,
): Promise<DemoUser> {
  return { actor, device: await registerDevice(simulation.getContext({ actor }), name) };
}

/** Staff who are not in demoLogins.json get no password, and so cannot sign in. */
export async function addStaff(
  simulation: Simulation,
  owner: DemoUser,
  { name, role, branches }: { name: string; role: Role; branches: ActorBranch[] },
): Promise<DemoUser> {
  const context = simulation.getContext(owner);
  const { transaction } = context;
  const login = demoLogins.find((candidate) => candidate.name === name);
  const email = login?.email ?? `${name.toLowerCase().replaceAll(' ', '.')}@pawtally.test`;
  const passwordHash = login ? await hashPassword(login.password) : '';

  const user = await User.create(
    { name, email, passwordHash, createdAt: context.now },
    { transaction },
  );
  const staff = await Staff.create(
    {
      businessId: context.business.id,
      userId: user.id,
      name,
      email,
      role,
      branchIds: branches.map(({ id }) => id),
    },
    { transaction },
  );
  trackChange(context, { type: 'staff', id: staff.id });

  const deviceName = role === 'cashier' ? `${branches[0]?.name} counter` : `${name}'s phone`;
  return addDevice(simulation, { ...owner.actor, staffId: staff.id, role, branches }, deviceName);
}
