import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedSignOut } from '@/components/sync/useConfirmedSignOut';
import {
  Avatar,
  Button,
  Card,
  ListCard,
  ListRow,
  OptionSheet,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { DESTINATION_GROUPS } from '@/navigation/destinations';
import { useRoutePlan } from '@/navigation/RoutePlanContext';
import { useIsWideLayout } from '@/theme';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { staff, business, branch, branches, selectBranch } = useSession();
  const signOut = useConfirmedSignOut();
  const { destinations, tabBarDestinations } = useRoutePlan();
  const [isBranchSheetOpen, setIsBranchSheetOpen] = useState(false);

  const unlistedDestinations = destinations.filter((destination) =>
    isWide ? destination.group === 'personal' : !tabBarDestinations.includes(destination),
  );
  const sections = DESTINATION_GROUPS.map((group) => ({
    group,
    entries: unlistedDestinations.filter((destination) => destination.group === group),
  })).filter(({ entries }) => entries.length > 0);

  return (
    <Screen title={t('navigation.destinations.More')} width="form" gap="lg">
      <Card gap="xs">
        <Row gap="md">
          <Avatar name={staff.name} size={56} />
          <Stack flex gap="none">
            <Text variant="section">{staff.name}</Text>
            <Text variant="label" weight="regular" tone="muted">
              {`${t(`common.roles.${staff.role}`)} · ${business.name}`}
            </Text>
          </Stack>
        </Row>
      </Card>
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title={branch.name}
          subtitle={branches.length > 1 ? t('navigation.switchBranch') : t('common.branch')}
          onPress={branches.length > 1 ? () => setIsBranchSheetOpen(true) : undefined}
        />
      </ListCard>
      {sections.map(({ group, entries }) => (
        <Stack key={group} gap="sm">
          <SectionHeader title={t(`navigation.groups.${group}`)} />
          <ListCard>
            {entries.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`navigation.destinations.${name}`)}
                onPress={() => navigation.dispatch(CommonActions.navigate(name))}
              />
            ))}
          </ListCard>
        </Stack>
      ))}
      <Button
        variant="dangerGhost"
        icon="log-out-outline"
        label={t('navigation.signOut')}
        onPress={signOut}
      />
      <OptionSheet
        visible={isBranchSheetOpen}
        title={t('navigation.switchBranch')}
        options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValues={[branch.id]}
        onSelect={selectBranch}
        onClose={() => setIsBranchSheetOpen(false)}
      />
    </Screen>
  );
}
