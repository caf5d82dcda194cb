import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorBanner, type ButtonProps } from '@/components/ui';
import { useIsOnline } from '@/sync/hooks';

/** The button of an online-only action. It says when it needs a connection, and why it failed. */
export function OnlineSubmitButton({ onPress, disabled, ...props }: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [error, setError] = useState<unknown>(null);

  async function submit(): Promise<void> {
    setError(null);
    try {
      await onPress();
    } catch (submitError) {
      setError(submitError);
    }
  }

  return (
    <>
      {isOnline ? (
        <ErrorBanner error={error} />
      ) : (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('common.needsConnection')} />
      )}
      <Button {...props} disabled={disabled || !isOnline} onPress={submit} />
    </>
  );
}
