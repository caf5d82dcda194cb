import demoLogins from '../../../dev/demoLogins.json';
import { ROLES } from '../../src/domain/enums';
import { Staff } from '../../src/models/Staff';
import { User } from '../../src/models/User';
import { registerUser } from '../../src/services/account/accountService';
import { authenticate, toStaffContext } from '../../src/services/account/authentication';
import { createBusiness } from '../../src/services/business/createBusiness';
import type { AppContext } from '../../src/services/context';
import { trackChange } from '../../src/services/sync/changeLog';
import { runWriteTransaction } from '../../src/services/transactions';

/** Does nothing when the demo Owner exists. */
export async function seedDemoBusiness(context: AppContext): Promise<void> {
  const [ownerLogin, ...staffLogins] = demoLogins;
  if (!ownerLogin || (await User.count({ where: { email: ownerLogin.email } })) > 0) return;

  const ownerToken = await registerUser(context, ownerLogin);
  const { business, branch } = await createBusiness(await authenticate(context, ownerToken), {
    name: 'Happy Tails',
    currency: 'IDR',
    taxRate: 11,
    pricesIncludeTax: false,
    branch: { name: 'Kemang', code: 'KMG', timeZone: 'Asia/Jakarta' },
  });
  const ownerContext = toStaffContext(await authenticate(context, ownerToken));

  for (const login of staffLogins) {
    const { user } = await authenticate(context, await registerUser(context, login));
    const role = ROLES.find((candidate) => candidate === login.role) ?? 'cashier';
    await runWriteTransaction(ownerContext, async (writeContext) => {
      const staff = await Staff.create(
        {
          businessId: business.id,
          userId: user.id,
          name: user.name,
          email: user.email,
          role,
          branchIds: [branch.id],
        },
        { transaction: writeContext.transaction },
      );
      trackChange(writeContext, { type: 'staff', id: staff.id });
    });
  }
}
