import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWallClockNow } from '@/components/bookings/bookingHooks';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Avatar, Icon, OptionSheet, Row, Stack, Text, Touchable } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

const ALL_BRANCHES = 'all';

interface HomeHeaderProps {
  showsAllBranches: boolean;
  onShowAllBranches: (showsAllBranches: boolean) => void;
}

function getDayPart(wallClockTime: string): 'morning' | 'afternoon' | 'evening' {
  const time = wallClockTime.slice(-'HH:mm'.length);
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function HomeHeader({ showsAllBranches, onShowAllBranches }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { staff, branch, branches, can, selectBranch } = useSession();
  const dayPart = getDayPart(useWallClockNow());
  const [isChoosing, setIsChoosing] = useState(false);
  const scopeName = showsAllBranches ? t('common.allBranches') : branch.name;
  const options = [
    ...(can('viewAllBranches') ? [{ value: ALL_BRANCHES, label: t('common.allBranches') }] : []),
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function selectScope(value: string): void {
    onShowAllBranches(value === ALL_BRANCHES);
    if (value !== ALL_BRANCHES) selectBranch(value);
  }

  const titles = (
    <Stack gap="none">
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {t(`dashboard.greetings.${dayPart}`, { name: staff.name })}
      </Text>
      <Row gap="xs">
        <Text
          variant="section"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          style={{ flexShrink: 1 }}
        >
          {scopeName}
        </Text>
        {branches.length > 1 && <Icon name="chevron-down" size={18} />}
      </Row>
    </Stack>
  );

  return (
    <Row gap="md">
      <Avatar name={staff.name} />
      <Stack flex>
        {branches.length > 1 ? (
          <Touchable
            aria-label={`${t('common.branch')}: ${scopeName}`}
            onPress={() => setIsChoosing(true)}
          >
            {titles}
          </Touchable>
        ) : (
          titles
        )}
      </Stack>
      <SyncBadge />
      <OptionSheet
        visible={isChoosing}
        title={t('navigation.switchBranch')}
        options={options}
        selectedValues={[showsAllBranches ? ALL_BRANCHES : branch.id]}
        onSelect={selectScope}
        onClose={() => setIsChoosing(false)}
      />
    </Row>
  );
}
