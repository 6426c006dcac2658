import { writeFileSync } from 'node:fs';

/** Writes an ES module at `fileUrl` that exports `rows` as `exportName`, one row per line. */
export function writeDataModule({ fileUrl, commentLines, exportName, rows }) {
  const lines = [
    ...commentLines.map((line) => `// ${line}`),
    `export const ${exportName} = [`,
    ...rows.map((row) => `  ${JSON.stringify(row)},`),
    '];',
  ];
  writeFileSync(fileUrl, `${lines.join('\n')}\n`);
  console.log(`Wrote ${rows.length} rows to ${fileUrl.pathname}`);
}
