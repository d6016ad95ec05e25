import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';
import { nl } from './nl';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;

function flattenResources(resources, prefix = '') {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenResources(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(resources) {
  return Object.fromEntries(
    flattenResources(resources).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{\{.*?\}\}/g))].sort(),
    ]),
  );
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(nl)).toEqual(listPlaceholders(en));
});

it('has both plural forms of every plural key', () => {
  const keys = flattenResources(en).map(([key]) => key);
  const incompleteKeys = keys
    .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
    .filter(
      (key) =>
        !['_one', '_other'].every((suffix) =>
          keys.includes(key.replace(PLURAL_SUFFIX_PATTERN, suffix)),
        ),
    );

  expect(incompleteKeys).toEqual([]);
});

it('has no key that the source does not use', () => {
  const sourceCode = readSourceCode();
  // A template such as `status.${status}` uses every key that starts with its literal prefix.
  const templatePrefixes = [...sourceCode.matchAll(/`(\w+\.[\w.]*)\$\{/g)].map((match) => match[1]);

  const unusedKeys = flattenResources(en)
    .map(([key]) => key.replace(PLURAL_SUFFIX_PATTERN, ''))
    .filter((key) => !sourceCode.includes(`'${key}'`))
    .filter((key) => !templatePrefixes.some((prefix) => key.startsWith(prefix)));

  expect(unusedKeys).toEqual([]);
});
