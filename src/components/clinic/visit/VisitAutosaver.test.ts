import { applyVisitEdit, type VisitEdit } from '@domain/clinic/visitEdits';

import { buildVisit } from '@test/clinicRecords';

import { VisitAutosaver } from './VisitAutosaver';
import { changeText, readText } from './visitDraft';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createEditor() {
  const state = { visit: buildVisit(), edits: [] as VisitEdit[], isStorageFull: false };
  const autosaver = new VisitAutosaver(async (edit) => {
    if (state.isStorageFull) throw new Error('storage is full');
    state.edits.push(edit);
    state.visit = applyVisitEdit(state.visit, edit);
  });
  return {
    state,
    autosaver,
    typeText: (text: string) =>
      autosaver.change((draft) => changeText(draft, state.visit, 'anamnesis', text)),
    getShownText: () => readText(autosaver.store.getState().draft, state.visit, 'anamnesis').text,
  };
}

it('saves once, with the changed field only, when typing pauses', async () => {
  const { state, typeText } = createEditor();

  ['V', 'Vom', 'Vomiting'].forEach(typeText);
  await jest.advanceTimersByTimeAsync(1_500);

  expect(state.edits).toEqual([{ texts: { anamnesis: { base: '', text: 'Vomiting' } } }]);
});

it('saves every ten seconds while typing never pauses', async () => {
  const { state, typeText } = createEditor();

  for (let length = 1; length <= 150; length += 1) {
    typeText('a'.repeat(length));
    await jest.advanceTimersByTimeAsync(200);
  }

  expect(state.edits).toHaveLength(3);
});

it('keeps showing a trailing space after a save', async () => {
  const { autosaver, typeText, getShownText } = createEditor();
  typeText('Vomiting ');

  await autosaver.flush();

  expect(getShownText()).toBe('Vomiting ');
});

it("shows another device's text once its own is saved", async () => {
  const { state, autosaver, typeText, getShownText } = createEditor();
  typeText('Vomiting');
  state.visit = { ...state.visit, anamnesis: 'Lethargic' };

  await autosaver.flush();

  expect(getShownText()).toBe('Lethargic\nVomiting');
});

it('keeps the text of a failed save for the next one', async () => {
  const { state, autosaver, typeText } = createEditor();
  typeText('Vomiting');
  state.isStorageFull = true;
  const wasSaved = await autosaver.flush();
  state.isStorageFull = false;

  await autosaver.flush();

  expect(wasSaved).toBe(false);
  expect(state.visit.anamnesis).toBe('Vomiting');
});
