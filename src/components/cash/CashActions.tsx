import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Grid, IconTile, Row, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { CashEntrySheet } from './CashEntrySheet';
import { OpeningBalanceSheet } from './OpeningBalanceSheet';
import { TransferSheet } from './TransferSheet';

const ACTIONS = [
  { name: 'expense', icon: 'arrow-up-outline', tone: 'error', permission: 'recordExpenses' },
  { name: 'income', icon: 'arrow-down-outline', tone: 'success', permission: 'recordExpenses' },
  { name: 'transfer', icon: 'swap-horizontal-outline', tone: 'info', permission: 'recordExpenses' },
  { name: 'balance', icon: 'flag-outline', tone: 'brand', permission: 'manageCash' },
] as const;

export function CashActions(): ReactElement | null {
  const { t } = useTranslation();
  const { can } = useSession();
  const [openAction, setOpenAction] = useState<(typeof ACTIONS)[number]['name'] | null>(null);
  const closeSheet = (): void => setOpenAction(null);
  const actions = ACTIONS.filter(({ permission }) => can(permission));
  if (actions.length === 0) return null;

  return (
    <>
      <Grid wideColumns={actions.length}>
        {actions.map(({ name, icon, tone }) => (
          <Card key={name} grow padding="md" onPress={() => setOpenAction(name)}>
            <Row>
              <IconTile icon={icon} tone={tone} size={32} />
              <Text flex variant="label">
                {t(`cash.actions.${name}`)}
              </Text>
            </Row>
          </Card>
        ))}
      </Grid>
      {(openAction === 'expense' || openAction === 'income') && (
        <CashEntrySheet type={openAction} onClose={closeSheet} />
      )}
      {openAction === 'transfer' && <TransferSheet onClose={closeSheet} />}
      {openAction === 'balance' && <OpeningBalanceSheet onClose={closeSheet} />}
    </>
  );
}
