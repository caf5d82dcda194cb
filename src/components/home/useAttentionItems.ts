import { summarizeShift } from '@domain/cash/shiftSummary';
import { sumCharges } from '@domain/charges/chargeAmounts';
import { groupBy } from '@domain/groupBy';
import { isAwaitingReview } from '@domain/sales/saleReview';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countVisitsAndStays, listBills } from '@/cart/bills';
import { hasCompleteActivity } from '@/components/cash/hasCompleteActivity';
import type { IconName } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';
import { useRecordsBy, useSyncStatus, useTable } from '@/sync/hooks';
import type { Tone } from '@/theme';

import { useBranchRecords } from './useBranchRecords';
import { useStockAlerts } from './useStockAlerts';

export interface AttentionItem {
  key: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Opens the screen that resolves it. */
  onPress: () => void;
}

function useBranchName(): (branchId: string) => string {
  const branches = useTable('branch');
  return (branchId) => branches.get(branchId)?.name ?? '';
}

function useUnbilledItems(branchIds: readonly string[]): AttentionItem[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { can, selectBranch } = useSession();
  const getBranchName = useBranchName();
  const charges = useBranchRecords('charge', branchIds);
  if (!can('sell')) return [];

  return [...groupBy(charges, (charge) => charge.branchId)].flatMap(
    ([branchId, branchCharges]): AttentionItem[] => {
      const bills = listBills(branchCharges);
      if (bills.length === 0) return [];
      const amount = format.money(sumCharges(bills.flatMap((bill) => bill.charges)));
      return [
        {
          key: `unbilled:${branchId}`,
          icon: 'receipt-outline',
          tone: 'warning',
          title: t(
            branchIds.length > 1
              ? 'dashboard.attention.unbilledAt'
              : 'dashboard.attention.unbilled',
            { branch: getBranchName(branchId) },
          ),
          subtitle: t('dashboard.attention.unbilledDetail', {
            count: countVisitsAndStays(bills),
            amount,
          }),
          onPress: () => {
            selectBranch(branchId);
            navigate('ReadyToBill');
          },
        },
      ];
    },
  );
}

function useShortDrawerItems(branchIds: readonly string[]): AttentionItem[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { can } = useSession();
  const today = useToday();
  const getBranchName = useBranchName();
  const shifts = useBranchRecords('shift', branchIds);
  const sales = useTable('sale');
  const entries = useTable('cashEntry');
  if (!can('manageCash')) return [];

  return shifts.flatMap((shift): AttentionItem[] => {
    if (!shift.closedDate || shift.reviewedAt || !hasCompleteActivity(shift, today)) return [];
    const { difference } = summarizeShift({
      shift,
      sales: sales.listBy('shiftId', shift.id),
      entries: entries.listBy('shiftId', shift.id),
    });
    if (difference === null || difference >= 0) return [];
    return [
      {
        key: shift.id,
        icon: 'cash-outline',
        tone: 'error',
        title: t('dashboard.attention.shortDrawer', { branch: getBranchName(shift.branchId) }),
        subtitle: `${format.date(shift.closedDate, 'weekdayDayMonth')} · ${format.money(-difference)}`,
        onPress: () => navigate('ShiftDetail', { shiftId: shift.id }),
      },
    ];
  });
}

function useFlaggedItems(branchIds: readonly string[]): AttentionItem[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { can } = useSession();
  const flaggedSales = useBranchRecords('sale', branchIds).filter(isAwaitingReview);
  const doubleBookings = useBranchRecords('booking', branchIds).filter(
    (booking) => booking.hasConflict,
  );
  const rejections = useRecordsBy('rejectedMutation', 'status', 'pending');
  const { rejectedCount } = useSyncStatus();

  const kinds = [
    {
      key: 'rejectedWrites',
      icon: 'cloud-offline-outline',
      count: rejections.length,
      isVisible: can('manageBusiness'),
      onPress: () => navigate('RejectedWrites'),
    },
    {
      key: 'ownRejections',
      icon: 'cloud-offline-outline',
      count: rejectedCount,
      isVisible: !can('manageBusiness'),
      onPress: () => navigate('SyncStatus'),
    },
    {
      key: 'flaggedSales',
      icon: 'flag-outline',
      count: flaggedSales.length,
      isVisible: can('reverseSales'),
      onPress: () =>
        navigate('Transactions', {
          status: 'flagged',
          branchId: branchIds.length === 1 ? branchIds[0] : undefined,
        }),
    },
    {
      key: 'doubleBookings',
      icon: 'calendar-outline',
      count: doubleBookings.length,
      isVisible: can('manageBookings'),
      onPress: () => navigate('BookingDetail', { bookingId: doubleBookings[0]?.id ?? '' }),
    },
  ] as const;

  return kinds
    .filter(({ count, isVisible }) => isVisible && count > 0)
    .map(({ key, icon, count, onPress }) => ({
      key,
      icon,
      onPress,
      tone: 'error',
      title: t(`dashboard.attention.${key}`, { count }),
      subtitle: t(`dashboard.attention.hints.${key}`),
    }));
}

/** One item per branch, because the stock list shows one branch at a time. */
function useNegativeStockItems(branchIds: readonly string[]): AttentionItem[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { can } = useSession();
  const getBranchName = useBranchName();
  const { negative } = useStockAlerts(branchIds);
  if (!can('manageStock')) return [];

  return [...groupBy(negative, (level) => level.branchId)].map(([branchId, levels]) => ({
    key: `negativeStock:${branchId}`,
    icon: 'cube-outline',
    tone: 'error',
    title: t('dashboard.attention.negativeStock', { count: levels.length }),
    subtitle:
      branchIds.length > 1 ? getBranchName(branchId) : t('dashboard.attention.hints.negativeStock'),
    onPress: () => navigate('Stock', { filter: 'negative', branchId }),
  }));
}

/** What this user should resolve, in the branches `branchIds`. */
export function useAttentionItems(branchIds: readonly string[]): AttentionItem[] {
  return [
    ...useUnbilledItems(branchIds),
    ...useShortDrawerItems(branchIds),
    ...useFlaggedItems(branchIds),
    ...useNegativeStockItems(branchIds),
  ];
}
