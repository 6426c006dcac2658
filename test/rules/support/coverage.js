import { RULES_SOURCE } from './environment';

function flattenExpressions(expressions = []) {
  return expressions.flatMap((expression) => [
    expression,
    ...flattenExpressions(expression.children),
  ]);
}

function formatExpression({ sourcePosition: { line, currentOffset, endOffset } }) {
  return `line ${line}: ${RULES_SOURCE.slice(currentOffset, endOffset + 1)}`;
}

/** Lists the rule expressions that no request to `projectId` has evaluated to a value. */
export async function fetchUnevaluatedExpressions(projectId) {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:ruleCoverage`,
  );
  const { report } = await response.json();
  const expressions = flattenExpressions(report);
  if (expressions.length === 0) {
    throw new Error(`The coverage report of project ${projectId} lists no expressions.`);
  }
  return expressions
    .filter(({ values = [] }) => values.every(({ value }) => 'undefined' in value))
    .map(formatExpression);
}
