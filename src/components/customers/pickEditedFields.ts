/** An update carries only what the user edited, so that it merges with another device's edit. */
export function pickEditedFields<Values extends object>(
  initialValues: NoInfer<Values>,
  values: Values,
): Partial<Values> | null {
  const edits = Object.entries(values).filter(
    ([field, value]) => value !== initialValues[field as keyof Values],
  );
  return edits.length > 0 ? (Object.fromEntries(edits) as Partial<Values>) : null;
}
