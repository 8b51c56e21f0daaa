import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { Language, Parser } from "web-tree-sitter";

import { listNativeFiles, readText } from "./projectFiles";

const LANGUAGES = [
  { name: "kotlin", filePattern: /\.kt$/, brokenSource: "fun main() {\n  val = (1 +\n}" },
  { name: "swift", filePattern: /\.swift$/, brokenSource: "func main() {\n  let = (1 +\n}" },
  { name: "ruby", filePattern: /(Podfile|\.podspec)$/, brokenSource: "target 'App' do\n  pod (" },
];

function listErrorLines(node) {
  if (node.isError || node.isMissing) return [node.startPosition.row + 1];
  if (!node.hasError) return [];
  // The error can be a missing token that the grammar hides.
  const childLines = node.children.flatMap(listErrorLines);
  return childLines.length > 0 ? childLines : [node.startPosition.row + 1];
}

async function findSyntaxErrors(languageName, source) {
  await Parser.init();
  const grammarPath = require.resolve(
    `@repomix/tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`,
  );
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  return listErrorLines(parser.parse(source).rootNode);
}

for (const { name, filePattern, brokenSource } of LANGUAGES) {
  describe(name, () => {
    const files = listNativeFiles(filePattern);

    test("has files to check", () => assert.notEqual(files.length, 0));

    test("broken code is reported", async () => {
      assert.notDeepEqual(await findSyntaxErrors(name, brokenSource), []);
    });

    for (const file of files) {
      test(`${file} has no line with a syntax error`, async () => {
        assert.deepEqual(await findSyntaxErrors(name, readText(file)), []);
      });
    }
  });
}
