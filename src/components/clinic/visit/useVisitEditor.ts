import type { VitalSign } from '@domain/clinic/examination';
import { isPractisingDoctor } from '@domain/permissions';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Visit } from '@/api/types';
import { useUnloadWarning } from '@/components/ui/useUnloadWarning';
import { useSession } from '@/contexts/SessionContext';
import { useRecordView, useSyncActions } from '@/sync/hooks';

import { VisitAutosaver } from './VisitAutosaver';
import { buildVisitEdit, changeText, readText, type DraftField } from './visitDraft';

export interface VisitEditor {
  getText(field: DraftField): string | null;
  setText(field: DraftField, text: string | null): void;
  vitals: Visit['vitals'];
  setVital(sign: VitalSign, value: number | null): void;
  hasUnsavedChanges: boolean;
  saveError: unknown;
  /** Starts the examination if it has not begun and saves the draft; false when that failed. */
  save(): Promise<boolean>;
}

/** Holds one visit for its lifetime: give the calling component the visit's id as its key. */
export function useVisitEditor(visit: Visit): VisitEditor {
  const { staff } = useSession();
  const view = useRecordView();
  const { enqueueMutation } = useSyncActions();
  const { id } = visit;

  async function startIfWaiting(): Promise<void> {
    const currentVisit = view.get('visit', id);
    if (currentVisit?.status !== 'open' || currentVisit.startedAt) return;
    const doctorId = isPractisingDoctor(staff) ? staff.id : currentVisit.doctorId;
    await enqueueMutation('visit.start', { id, doctorId });
  }

  const [autosaver] = useState(
    () =>
      new VisitAutosaver(async (edit) => {
        await startIfWaiting();
        await enqueueMutation('visit.update', { id, ...edit });
      }),
  );
  const { draft, error } = useStore(autosaver.store);
  const hasUnsavedChanges = buildVisitEdit(draft) !== null;
  useUnloadWarning(hasUnsavedChanges);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void autosaver.flush());
    return () => {
      subscription.remove();
      void autosaver.flush();
    };
  }, [autosaver]);

  return {
    getText: (field) => readText(draft, visit, field).text,
    setText: (field, text) => autosaver.change((latest) => changeText(latest, visit, field, text)),
    vitals: { ...visit.vitals, ...draft.vitals },
    setVital: (sign, value) =>
      autosaver.change((latest) => ({ ...latest, vitals: { ...latest.vitals, [sign]: value } })),
    hasUnsavedChanges,
    saveError: error,
    save: async () => {
      if (!(await autosaver.flush())) return false;
      await startIfWaiting();
      return true;
    },
  };
}
