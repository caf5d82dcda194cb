import type { VisitEdit } from '@domain/clinic/visitEdits';
import { createStore } from 'zustand';

import { buildVisitEdit, EMPTY_DRAFT, markSaved, type VisitDraft } from './visitDraft';

const IDLE_DELAY_MS = 1_500;
const MAX_DELAY_MS = 10_000;

export interface AutosaveState {
  draft: VisitDraft;
  /** Why the last save failed. Its text stays in the draft. */
  error: unknown;
}

/** Saves a draft once typing pauses, and at intervals while it does not: never once per key. */
export class VisitAutosaver {
  readonly store = createStore<AutosaveState>(() => ({ draft: EMPTY_DRAFT, error: null }));
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  private lastSave = Promise.resolve(true);

  constructor(private readonly saveEdit: (edit: VisitEdit) => Promise<void>) {}

  change(update: (draft: VisitDraft) => VisitDraft): void {
    this.store.setState(({ draft }) => ({ draft: update(draft) }));
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(this.flush, IDLE_DELAY_MS);
    this.deadlineTimer ??= setTimeout(this.flush, MAX_DELAY_MS);
  }

  /** Resolves to false when the draft could not be saved. */
  flush = (): Promise<boolean> => {
    clearTimeout(this.idleTimer);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;
    // Saves run in turn, because each edit names the text that the previous one left.
    this.lastSave = this.lastSave.then(() => this.saveDraft());
    return this.lastSave;
  };

  private async saveDraft(): Promise<boolean> {
    const savedDraft = this.store.getState().draft;
    const edit = buildVisitEdit(savedDraft);
    try {
      if (edit) await this.saveEdit(edit);
      this.store.setState(({ draft }) => ({ draft: markSaved(draft, savedDraft), error: null }));
      return true;
    } catch (error) {
      this.store.setState({ error });
      return false;
    }
  }
}
