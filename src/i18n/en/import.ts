export default {
  title: 'Import CSV',
  continue: 'Continue',
  steps: { file: 'File', columns: 'Columns', review: 'Review' },
  stepPosition: 'Step {{number}} of {{total}}: {{name}}',
  rowNumber: 'Row {{rowNumber}}',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  start: {
    title: 'Bring in an asset list',
    message:
      'Choose a CSV file with a code and a name for each asset. You see every change before anything is saved.',
    limits: 'Up to {{rowCount, number}} rows and {{megabyteCount}} MB',
    chooseFile: 'Choose file',
    shareTemplate: 'Share a template',
    shareFailed: 'Could not share the template. Check the free space and try again.',
  },
  file: {
    chooseAnother: 'Choose another file',
    change: 'Change',
    readFailed: 'Could not read this file. Save it on this phone and try again.',
    preview_one: 'First row',
    preview_other: 'First {{count}} rows',
    delimiter: 'Delimiter',
    delimiters: { semicolon: 'Semicolon', comma: 'Comma', tab: 'Tab' },
    headerRow: 'Header row',
    headerInRow: 'header in row {{rowNumber}}',
    withoutHeader: 'no header',
    noHeader: 'No header',
    encoding: 'Encoding',
    encodings: {
      'utf-8': 'UTF-8',
      'windows-1252': 'Windows-1252 (Excel CSV)',
      'utf-16le': 'UTF-16 (Unicode text)',
    },
  },
  refusals: {
    spreadsheet: {
      title: 'This is a workbook, not a CSV file',
      message: 'Open it in your spreadsheet program, save it as “CSV UTF-8” and choose that file.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'The limit is {{megabyteCount}} MB. Split the list, or remove columns that you do not need.',
    },
    empty: {
      title: 'This file is empty',
      message: 'Check that the sheet with your assets was open when you saved it as CSV.',
    },
    headerOnly: {
      title: 'This file has only a header',
      message:
        'Add a row for each asset below the header. If the file has no header, choose “No header”.',
    },
    tooManyRows: {
      title: 'This file has too many rows',
      message:
        'The limit is {{rowCount, number}} rows. Split the list and import the parts one by one.',
    },
    tooManyColumns: {
      title: 'This file has too many columns',
      message: 'The limit is {{columnCount}} columns. Remove the ones that you do not need.',
    },
    wrongEncoding: {
      title: 'This file is not {{encoding}} text',
      message:
        'Choose the encoding that it was saved in, and check the preview. Excel saves a plain CSV file as Windows-1252.',
    },
    unclosedQuote: {
      title: 'A quote is not closed',
      message:
        'A cell in row {{rowNumber}} starts with a quotation mark (") that is never closed. Close or remove it, and save the file again.',
    },
    textAfterQuote: {
      title: 'Text follows a closing quote',
      message:
        'A quoted cell in row {{rowNumber}} continues after its closing quotation mark ("), or that mark is missing. Correct the cell, or choose another delimiter.',
    },
  },
  columns: {
    matchedCount_one: '{{matchedCount}} of {{count}} column matched',
    matchedCount_other: '{{matchedCount}} of {{count}} columns matched',
    previewRows: 'Preview rows',
    fieldFor: 'Field for {{header}}',
    extraColumn: 'Extra column',
    notImported: 'Not imported',
    noValues: 'No values',
    restored: 'The columns are matched as in your last import with these headers.',
    statusHint: 'With “Add and update”, the statuses in this file replace those confirmed on site.',
    extraHint: 'Extra columns are kept with each asset and included in your export.',
  },
  questions: {
    choose: 'Choose',
    missingColumn: {
      code: 'Which column holds the code?',
      name: 'Which column holds the name?',
    },
    noOtherColumn: 'This file has no other column. Check its delimiter in the previous step.',
    missingColumns: 'Every asset needs a code and a name. No column is matched to: {{fields}}.',
    severalBuildings:
      'This file lists {{buildingCount, number}} buildings. Choose one building’s rows, or all rows.',
    building: 'Rows to import',
    allBuildings: 'All buildings',
    ambiguousDates: 'Does the day or the month come first in “{{sample}}”?',
    conflictingDates:
      'The dates disagree: “{{dayFirstSample}}” has the day first and “{{monthFirstSample}}” the month. Dates that do not fit your choice get a warning.',
    dateOrder: 'Date order',
    dateOrders: { dmy: 'Day first', mdy: 'Month first' },
    dateOrderExamples: { dmy: '03/04/2024 is 3 April', mdy: '03/04/2024 is 4 March' },
  },
  modes: { label: 'Import mode', add_only: 'Add new only', upsert: 'Add and update' },
  review: {
    tiles: {
      additions: 'To add',
      updates: 'To update',
      unchanged: 'Unchanged',
      skipped: 'Skipped',
    },
    sections: {
      conflicts: 'Conflicts with values set on site',
      skipped: 'Skipped rows',
      warnings: 'Warnings',
      updates: 'Changes to existing assets',
      newRooms: 'New rooms',
      additions: 'New assets',
      unchanged: 'Unchanged assets',
    },
    showAll: 'Show all {{total, number}}',
    showOverview: 'Overview',
    emptySection: 'None',
    conflictHint: 'The value from the site stays, unless you tick the one from the file.',
    acceptAll: 'Tick all',
    acceptNone: 'Untick all',
    onSite: 'On site: {{value}}',
    inFile: 'In file: {{value}}',
    blank: 'empty',
    change: '{{label}} changes from {{oldValue}} to {{newValue}}',
    ignoredStatuses:
      'The statuses in this file are not imported. To import them, match that column to Status and choose “Add and update”.',
    excludedRows_one:
      '{{count, number}} row does not belong to the chosen building and is left out.',
    excludedRows_other:
      '{{count, number}} rows do not belong to the chosen building and are left out.',
    planFailed: 'Could not compare the file with this building. Nothing was changed.',
    nothingSaved: 'Nothing is saved until you import.',
    importAssets_one: 'Import {{count, number}} asset',
    importAssets_other: 'Import {{count, number}} assets',
    nothingToImport: 'Nothing to import',
  },
  skipDetails: {
    shiftedCells: 'More cells than the header has columns, so the values may have shifted',
    missingCode: 'Missing code',
    missingName: 'Missing name',
    codeTooLong: 'Code is longer than {{assetCodeLength}} characters',
    nameTooLong: 'Name is longer than {{assetNameLength}} characters',
    existingCode: 'Code {{code}} already exists',
    repeatedCode: 'Code {{code}} is also in row {{firstRowNumber}}',
  },
  skipReasons: {
    shiftedCells: 'too many cells',
    missingCode: 'missing code',
    missingName: 'missing name',
    codeTooLong: 'code too long',
    nameTooLong: 'name too long',
    existingCode: 'code already exists',
    repeatedCode: 'repeated code',
  },
  warning: '{{header}} “{{value}}” {{problem}}',
  warnings: {
    installYearInvalid:
      'is not a year from {{minInstallYear}} to {{currentYear}}. Kept as an extra column.',
    intervalInvalid:
      'is not an interval of 1 to {{maxIntervalMonths}} months. Kept as an extra column.',
    conditionInvalid: 'is not a condition from 1 to 5. Kept as an extra column.',
    dateInvalid: 'is not a complete, valid date. Kept as an extra column.',
    dateInFuture: 'is in the future. Kept as an extra column.',
    roomNameTooLong: 'is longer than {{roomNameLength}} characters. Kept as an extra column.',
    statusInvalid: 'is not open, found, not_found or not_applicable. Kept as an extra column.',
    scientificNotation: 'may be a long number that a spreadsheet shortened. Imported as it is.',
    lineBreak: 'contains a line break. Imported as it is.',
  },
  progress: {
    reading: 'Reading the file',
    planning: 'Comparing with this building',
    writing: 'Saving the assets',
    keepOpen: 'Keep the app open until this is done.',
  },
  summary: {
    title: 'Import complete',
    added: '{{total, number}} added',
    updated: '{{total, number}} updated',
    unchanged: '{{total, number}} unchanged',
    skipped: '{{total, number}} skipped',
    viewAssets: 'View assets',
  },
  history: 'Import history',
  historyFailed: 'Could not load the import history.',
  stop: {
    title: 'Stop this import?',
    message: 'Nothing has been saved, and the choices that you made here are lost.',
    confirm: 'Stop',
    cancel: 'Keep going',
  },
};
