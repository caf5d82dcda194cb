import type { QueuedMutation } from './queuedMutation';
import { RecordDatabase } from './RecordDatabase';
import { reduceMutation } from './reducers';
import type { RecordChange } from './reducers/reducer';

/** What the UI shows: the server's records with the unconfirmed mutations applied on top. */
export class OptimisticRecords {
  readonly database = new RecordDatabase();
  private appliedMutationIds: string[] = [];
  private undoChanges: RecordChange[] = [];
  private readonly mutationIdsByRecordId = new Map<string, string>();

  /** Removes the mutations too. Call `applyMutations` afterwards. */
  applyServerChanges(changes: readonly RecordChange[]): void {
    if (changes.length === 0) return;
    this.undoMutations();
    for (const change of changes) this.database.applyChange(change);
  }

  clear(): void {
    this.undoMutations();
    this.database.clear();
  }

  /** Makes `mutations` the ones on top. If the list has only grown, only the new ones run. */
  applyMutations(mutations: readonly QueuedMutation[]): void {
    const isAppendOnly = this.appliedMutationIds.every((id, index) => mutations[index]?.id === id);
    if (!isAppendOnly) this.undoMutations();

    for (const mutation of mutations.slice(this.appliedMutationIds.length)) {
      this.applyMutation(mutation);
    }
  }

  /** Returns the id of the last applied mutation that changed the record. */
  findMutationId(recordId: string): string | undefined {
    return this.mutationIdsByRecordId.get(recordId);
  }

  private applyMutation(mutation: QueuedMutation): void {
    this.appliedMutationIds.push(mutation.id);
    for (const change of this.predictChanges(mutation)) {
      const previousData = this.database.view.get(change.type, change.id) ?? null;
      this.undoChanges.push({ ...change, data: previousData });
      this.database.applyChange(change);
      this.mutationIdsByRecordId.set(change.id, mutation.id);
    }
  }

  private predictChanges(mutation: QueuedMutation): RecordChange[] {
    try {
      return reduceMutation(this.database.view, mutation);
    } catch {
      // Pulled records made the mutation invalid. It stays queued, and the server decides.
      return [];
    }
  }

  private undoMutations(): void {
    for (const change of this.undoChanges.reverse()) this.database.applyChange(change);
    this.undoChanges = [];
    this.appliedMutationIds = [];
    this.mutationIdsByRecordId.clear();
  }
}
