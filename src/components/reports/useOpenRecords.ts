import type { ReportName } from '@domain/reports/definitions';
import { useNavigation } from '@react-navigation/native';

import type { RecordQuery, ReportScope } from '@/api/reports';

export type RecordsTarget = Partial<RecordQuery> & { title?: string };

/** Returns a function that opens the records behind a figure, a row or a part of the period. */
export function useOpenRecords(
  report: ReportName,
  { from, to, branch }: ReportScope,
): (target: RecordsTarget) => void {
  const navigation = useNavigation();
  return ({ key, ...target }) =>
    navigation.navigate('ReportRecords', { report, from, to, branch, rowKey: key, ...target });
}
