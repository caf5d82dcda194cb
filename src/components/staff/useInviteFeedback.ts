import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/staff';
import { useToast } from '@/components/ui';

/** Returns the function that tells the Owner whether an invite's e-mail went out. */
export function useInviteFeedback(): (invite: Invite) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return ({ isSent, email }) =>
    toast.show(t(isSent ? 'staff.invite.sent' : 'staff.invite.sendFailed', { email }));
}
