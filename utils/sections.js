/**
 * Flattens `[title, rows]` pairs into one list, in which the first row of each section carries
 * `sectionTitle`. Empty sections disappear.
 */
export function flattenSections(sections) {
  return sections.flatMap(([sectionTitle, rows]) =>
    rows.map((row, rowIndex) => (rowIndex === 0 ? { ...row, sectionTitle } : row)),
  );
}
