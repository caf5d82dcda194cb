import type { ImportKind } from '@domain/imports/importFields';
import {
  keepPreviousData,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Bytes } from '@/platform/types';

import { useApi } from './ApiContext';
import { readData } from './client';
import { createFileRequest } from './fileUpload';
import type { paths } from './generated';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';

/** Covers the upload and saving the largest file on a busy server. */
const IMPORT_TIMEOUT_MS = 300_000;
const LISTED_ROW_COUNT = 100;

/** The user's answers about a file. The customer import ignores those about stock. */
export type ImportOptions = paths['/imports/items']['post']['parameters']['query'];

export type ImportResult =
  ({ kind: 'items' } & Schemas['ItemImport']) | ({ kind: 'customers' } & Schemas['CustomerImport']);

export interface ImportFile {
  /** Differs each time a file is picked, because its content may have changed. */
  id: string;
  kind: ImportKind;
  name: string;
  bytes: Bytes;
}

type SendImport = (options: ImportOptions, signal?: AbortSignal) => Promise<ImportResult>;

function useSendImport({ kind, bytes }: ImportFile): SendImport {
  const api = useApi({ timeoutMs: IMPORT_TIMEOUT_MS });

  return async (options, signal) => {
    const query = { ...options, limit: LISTED_ROW_COUNT };
    const request = { params: { query }, signal, ...createFileRequest(bytes) };
    return kind === 'items'
      ? { kind, ...(await readData(api.POST('/imports/items', request))) }
      : { kind, ...(await readData(api.POST('/imports/customers', request))) };
  };
}

export function useImportPreview(
  file: ImportFile,
  options: ImportOptions,
): UseQueryResult<ImportResult> {
  const sendImport = useSendImport(file);
  return useQuery({
    queryKey: ['importPreview', file.id, options],
    queryFn: ({ signal }) => sendImport({ ...options, dryRun: 'true' }, signal),
    placeholderData: keepPreviousData,
    // A finished import invalidates every query, which would upload the file once more.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useRunImport(
  file: ImportFile,
): UseMutationResult<ImportResult, Error, ImportOptions> {
  const sendImport = useSendImport(file);
  return useApiMutation((options: ImportOptions) => sendImport(options));
}
