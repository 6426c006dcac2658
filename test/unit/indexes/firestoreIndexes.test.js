import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import indexConfig from '../../../firestore.indexes.json';
import { accountQueryShapes } from '../../../functions/account/queryShapes.js';
import { queryShapes as coreQueryShapes } from '../../../functions/core/queryShapes.js';
import { moderationQueryShapes } from '../../../functions/moderation/queryShapes.js';
import { queryShapes as appQueryShapes } from '../../../services/queryShapes';
import { buildShapeVariants } from '../../support/queryShapeCases';
import { listDeclaredIndexKeys, listRequiredIndexKeys } from './indexRequirements';

const ROOT_DIRECTORY = join(__dirname, '../../..');

// The server's shapes have no optional filters, so their fields do not depend on the parameters.
function buildServerQueries(moduleName, shapes) {
  return Object.entries(shapes).map(([name, getShape]) => [
    `${moduleName} ${name}`,
    [getShape({})],
  ]);
}

const QUERIES = [
  ...Object.keys(appQueryShapes).map((name) => [`app ${name}`, buildShapeVariants(name)]),
  ...buildServerQueries('core', coreQueryShapes),
  ...buildServerQueries('account', accountQueryShapes),
  ...buildServerQueries('moderation', moderationQueryShapes),
];

function listSourceFiles(directory, pattern) {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.includes('node_modules'))
    .filter((path) => pattern.test(readFileSync(join(ROOT_DIRECTORY, directory, path), 'utf8')))
    .map((path) => path.replaceAll('\\', '/'))
    .sort();
}

describe('firestore.indexes.json', () => {
  const declaredKeys = listDeclaredIndexKeys(indexConfig);
  const listKeys = (shapes) => shapes.flatMap((shape) => listRequiredIndexKeys(shape, indexConfig));

  test.each(QUERIES)('declares every index of the %s query', (_name, shapes) => {
    expect(listKeys(shapes).filter((key) => !declaredKeys.includes(key))).toEqual([]);
  });

  test('declares no unused index', () => {
    const requiredKeys = QUERIES.flatMap(([, shapes]) => listKeys(shapes));
    expect(declaredKeys.filter((key) => !requiredKeys.includes(key))).toEqual([]);
  });
});

describe('the list of queries above is complete', () => {
  test.each([
    ['services', 'buildQuery.js'],
    ['functions', 'core/documents.js'],
  ])('in %s, only %s filters or sorts a query', (directory, builderPath) => {
    expect(listSourceFiles(directory, /\b(where|orderBy)\(/)).toEqual([builderPath]);
  });

  test.each([
    ['services', ['queryShapes.js']],
    ['functions', ['account/queryShapes.js', 'core/queryShapes.js', 'moderation/queryShapes.js']],
  ])('in %s, only the shape modules define a shape', (directory, shapePaths) => {
    expect(listSourceFiles(directory, /\borderBy: \[/)).toEqual(shapePaths);
  });
});

describe('listRequiredIndexKeys', () => {
  const emptyConfig = { indexes: [], fieldOverrides: [] };
  const statusFilter = ['status', '==', 'open'];

  function listKeys(shape, config = emptyConfig) {
    return listRequiredIndexKeys({ path: 'runs', filters: [], orderBy: [], ...shape }, config);
  }

  test('equality filters need only the automatic indexes', () => {
    expect(listKeys({ filters: [statusFilter, ['cityId', '==', 'berlin']] })).toEqual([]);
  });

  test('an equality filter with a range needs a composite index', () => {
    expect(listKeys({ filters: [['startsAt', '>', 0], statusFilter] })).toEqual([
      'runs COLLECTION: status ASCENDING, startsAt ASCENDING',
    ]);
  });

  test('a collection group query has no automatic index', () => {
    expect(listKeys({ isCollectionGroup: true, filters: [statusFilter] })).toEqual([
      'runs COLLECTION_GROUP: status ASCENDING',
    ]);
  });

  test("an exempted map's field has no automatic index", () => {
    const fieldOverrides = [{ collectionGroup: 'runs', fieldPath: 'template', indexes: [] }];
    const shape = { filters: [['template.clubId', '==', 'club']] };
    expect(listKeys(shape, { indexes: [], fieldOverrides })).toEqual([
      'runs COLLECTION: template.clubId ASCENDING',
    ]);
  });
});
