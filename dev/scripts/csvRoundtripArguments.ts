import { parseArgs } from 'node:util';

import { IMPORT_FIELDS, type ImportField } from '../../src/domain/csv/assetFields';
import { DEFAULT_ENCODING } from '../../src/domain/csv/decodeText';
import type {
  BuildingChoice,
  ImportOptions,
  ImportQuestion,
} from '../../src/domain/csv/importQuestions';
import { DATE_ORDERS } from '../../src/domain/csv/parseDate';
import { IMPORT_MODES } from '../../src/domain/entities';

export interface MappingOverride {
  field: ImportField;
  header: string;
}

export interface RoundtripArguments {
  paths: string[];
  encoding: string;
  overrides: MappingOverride[];
  answers: Omit<ImportOptions, 'mapping'>;
}

const USAGE = `Usage: npm run -s csv:roundtrip -- FILE... [--map FIELD=HEADER]... [--encoding LABEL]
  [--mode add_only|upsert] [--date-order dmy|mdy] [--building NAME | --all-buildings]`;

/** The option that answers each of the wizard's questions. */
export const OPTIONS_BY_QUESTION: Record<ImportQuestion['kind'], string> = {
  missingColumns: '--map FIELD=HEADER',
  severalBuildings: '--building NAME or --all-buildings',
  ambiguousDates: '--date-order dmy|mdy',
  conflictingDates: '--date-order dmy|mdy',
};

function parseChoice<Choice extends string>(
  option: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (choice === undefined) {
    throw new Error(`${option} "${value}" is not one of ${choices.join(', ')}`);
  }
  return choice;
}

function parseOverride(text: string): MappingOverride {
  const [, fieldHeader, header] = /^([^=]*)=(.+)$/s.exec(text) ?? [];
  const field = IMPORT_FIELDS.find((definition) => definition.header === fieldHeader)?.field;
  if (field === undefined || header === undefined) {
    const fieldHeaders = IMPORT_FIELDS.map((definition) => definition.header).join(', ');
    throw new Error(`--map "${text}" is not FIELD=HEADER with FIELD one of ${fieldHeaders}`);
  }
  return { field, header };
}

function createBuildingChoice(
  name: string | undefined,
  importsAll: boolean,
): BuildingChoice | null {
  if (name !== undefined) {
    return { kind: 'one', name };
  }
  return importsAll ? { kind: 'all' } : null;
}

export function parseRoundtripArguments(args: string[]): RoundtripArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      map: { type: 'string', multiple: true, default: [] },
      encoding: { type: 'string', default: DEFAULT_ENCODING },
      mode: { type: 'string', default: 'add_only' },
      'date-order': { type: 'string' },
      building: { type: 'string' },
      'all-buildings': { type: 'boolean', default: false },
    },
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  const dateOrder = values['date-order'];
  return {
    paths: positionals,
    encoding: values.encoding,
    overrides: values.map.map(parseOverride),
    answers: {
      mode: parseChoice('--mode', values.mode, IMPORT_MODES),
      dateOrder:
        dateOrder === undefined ? null : parseChoice('--date-order', dateOrder, DATE_ORDERS),
      building: createBuildingChoice(values.building, values['all-buildings']),
    },
  };
}
