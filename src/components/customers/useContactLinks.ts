import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '@/components/ui';

interface ContactLinks {
  /** Null without a phone number. */
  startCall: (() => void) | null;
  /** Null without an e-mail address. */
  composeEmail: (() => void) | null;
}

/** Opens the device's dialler or mail app, and says so when it has none. */
export function useContactLinks(contact?: { phone: string; email: string | null }): ContactLinks {
  const { t } = useTranslation();
  const toast = useToast();
  const dialledNumber = contact?.phone.replace(/[^\d+]/g, '');
  const encodedEmail = contact?.email?.split('@').map(encodeURIComponent).join('@');

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => toast.show(t('customers.detail.cannotOpen')));
  }

  return {
    startCall: dialledNumber ? () => openLink(`tel:${dialledNumber}`) : null,
    composeEmail: encodedEmail ? () => openLink(`mailto:${encodedEmail}`) : null,
  };
}
