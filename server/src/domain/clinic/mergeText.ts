export interface TextEdit {
  /** The text that the author started from. */
  base: string;
  text: string;
}

function splitLines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

/**
 * Applies `edit` to `current`, which another device may have changed since `edit.base`. Only lines
 * that the author saw and changed are replaced, so two versions of one line are both kept.
 */
export function mergeText(current: string, edit: TextEdit): string {
  if (current === edit.base || current === edit.text) return edit.text;

  const currentLines = splitLines(current);
  const baseLines = splitLines(edit.base);
  const editedLines = splitLines(edit.text);
  const isRemoved = (line: string): boolean =>
    baseLines.includes(line) && !editedLines.includes(line);

  const addedLines = editedLines.filter(
    (line) => !baseLines.includes(line) && !currentLines.includes(line),
  );
  const mergedLines = currentLines.filter((line) => !isRemoved(line));
  const firstRemovedIndex = currentLines.findIndex(isRemoved);
  const insertionIndex = firstRemovedIndex === -1 ? mergedLines.length : firstRemovedIndex;
  mergedLines.splice(insertionIndex, 0, ...addedLines);
  return mergedLines.join('\n').trim();
}
