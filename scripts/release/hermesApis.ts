import ts from 'typescript';

const MISSING_API_PATTERN =
  /\b(Array\.fromAsync|(Object|Map)\.groupBy|Iterator\.from|Intl\.(DisplayNames|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)|crypto\.(getRandomValues|randomUUID|subtle)|toSorted|formatRange)$/;
const ITERATOR_HELPER_PATTERN =
  /\.(keys|values|entries)\(\)\.(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/;

/** Lists the APIs that `code` accesses and Hermes lacks. Comments and string literals are not searched. */
export function findMissingHermesApis(fileName: string, code: string): string[] {
  const sourceFile = ts.createSourceFile(fileName, code, ts.ScriptTarget.Latest);
  const apis = new Set<string>();

  function visitNode(node: ts.Node): void {
    if (ts.isPropertyAccessExpression(node)) {
      const access = node.getText(sourceFile).replaceAll(/[\s?]/g, '');
      const match = MISSING_API_PATTERN.exec(access) ?? ITERATOR_HELPER_PATTERN.exec(access);
      if (match !== null) apis.add(match[0]);
    }
    ts.forEachChild(node, visitNode);
  }

  visitNode(sourceFile);
  return [...apis];
}
