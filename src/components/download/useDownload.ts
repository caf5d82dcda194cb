import { ApiError } from '@domain/errors';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiConnection } from '@/api/ApiContext';
import { useToast } from '@/components/ui';
import { downloadFile, DownloadRefusedError } from '@/platform/downloadFile';

export interface DownloadTarget {
  /** The API path with its query string. */
  path: string;
  fileName: string;
  mimeType: string;
}

export interface DownloadProgress {
  target: DownloadTarget;
  byteCount: number;
  error: ApiError | null;
}

export interface Download {
  /** Null unless a download is running or has failed. */
  progress: DownloadProgress | null;
  start: (target: DownloadTarget) => Promise<void>;
  cancel: () => void;
}

const REFUSAL_CODES: Record<number, string> = {
  403: 'permission_denied',
  404: 'not_found',
  429: 'too_many_requests',
};

function toApiError(error: unknown): ApiError {
  if (error instanceof DownloadRefusedError) {
    const code = REFUSAL_CODES[error.status] ?? 'internal_error';
    return new ApiError(error.status, code, error.message);
  }
  return new ApiError(0, 'download_interrupted', String(error));
}

/** Saves or shares a file from the server. Show its state with a DownloadSheet. */
export function useDownload(): Download {
  const { t } = useTranslation();
  const toast = useToast();
  const { apiUrl, fetch, token } = useApiConnection();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancel(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  async function start(target: DownloadTarget): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const { path, fileName, mimeType } = target;

    function showProgress(byteCount: number, error: ApiError | null = null): void {
      if (!signal.aborted) setProgress({ target, byteCount, error });
    }

    showProgress(0);
    try {
      const request = { fetch, url: apiUrl + path, token: token ?? '', fileName, mimeType, signal };
      const result = await downloadFile({ ...request, onProgress: showProgress });
      if (result === 'cancelled') return;
      setProgress(null);
      toast.show(t('reports.download.completed'));
    } catch (error) {
      showProgress(0, toApiError(error));
    }
  }

  return { progress, start, cancel };
}
