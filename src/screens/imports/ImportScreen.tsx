import { ApiError } from '@domain/errors';
import { LIMITS } from '@domain/limits';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import type { ImportFile, ImportResult } from '@/api/imports';
import { DoneStep } from '@/components/imports/DoneStep';
import { FileCheck } from '@/components/imports/FileCheck';
import { FileStep } from '@/components/imports/FileStep';
import { useSession } from '@/contexts/SessionContext';
import type { ScreenProps } from '@/navigation/types';
import { pickDocument } from '@/platform/pickDocument';

// Android reports a CSV file under any of the first four.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { can, branch } = useSession();
  const kind = route.params?.kind === 'customers' && can('manageBusiness') ? 'customers' : 'items';
  const [branchId, setBranchId] = useState(branch.id);
  const [file, setFile] = useState<ImportFile | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  async function pickFile(): Promise<void> {
    const picked = await pickDocument({ mimeTypes: MIME_TYPES, maxByteCount: LIMITS.importBytes });
    if (picked.status === 'tooLarge') {
      throw new ApiError(413, 'file_too_large', `file exceeds ${LIMITS.importBytes} bytes`);
    }
    if (picked.status === 'picked') {
      setFile({ id: createUuid(), kind, name: picked.name, bytes: picked.bytes });
    }
  }

  function restart(): void {
    setFile(null);
    setResult(null);
  }

  if (result) return <DoneStep result={result} onRestart={restart} />;
  if (file)
    return <FileCheck file={file} branchId={branchId} onImported={setResult} onCancel={restart} />;
  return (
    <FileStep
      kind={kind}
      branchId={branchId}
      onKindChange={(nextKind) => navigation.setParams({ kind: nextKind })}
      onBranchChange={setBranchId}
      onPickFile={pickFile}
    />
  );
}
