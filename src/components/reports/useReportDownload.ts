import { getExportFileName, type ExportName } from '@domain/reports/definitions';

import type { ReportQuery } from '@/api/reports';
import { useDownload, type Download } from '@/components/download/useDownload';
import { useRecord } from '@/sync/hooks';

export function useReportDownload(query: ReportQuery): {
  download: Download;
  startDownload: (name: ExportName) => Promise<void>;
} {
  const download = useDownload();
  const branch = useRecord('branch', query.branch);

  function startDownload(name: ExportName): Promise<void> {
    return download.start({
      path: `/reports/${name}/export?${new URLSearchParams({ ...query })}`,
      fileName: getExportFileName(name, branch?.code ?? null, query),
      mimeType: 'application/zip',
    });
  }

  return { download, startDownload };
}
