// The engine's folders, top row first. Each imports only from the rows under it.
const ROWS = [['jobs'], ['digitize', 'sew', 'formats'], ['stitches', 'spools'], ['design'], ['lib']];

const inFolders = (folders) => `^engine/src/(${folders.join('|')})/`;

const rowRules = ROWS.flatMap((row, depth) =>
  row.map((folder) => ({
    folder,
    barred: ROWS.slice(0, depth + 1)
      .flat()
      .filter((other) => other !== folder),
  })),
)
  .filter(({ barred }) => barred.length > 0)
  .map(({ folder, barred }) => ({
    name: `${folder}-imports-downwards`,
    severity: 'error',
    from: { path: inFolders([folder]) },
    to: { path: inFolders(barred) },
  }));

module.exports = {
  forbidden: [
    ...rowRules,
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-folder-cycles',
      severity: 'error',
      scope: 'folder',
      from: { path: '^engine/src/(digitize|sew|lib)/[^/]+$' },
      to: { circular: true },
    },
  ],
  options: { includeOnly: '^engine/src', tsPreCompilationDeps: true },
};
