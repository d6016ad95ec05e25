export default {
  title: 'CSV importeren',
  continue: 'Doorgaan',
  steps: { file: 'Bestand', columns: 'Kolommen', review: 'Controle' },
  stepPosition: 'Stap {{number}} van {{total}}: {{name}}',
  rowNumber: 'Rij {{rowNumber}}',
  rowCount_one: '{{count, number}} rij',
  rowCount_other: '{{count, number}} rijen',
  start: {
    title: 'Lees een installatielijst in',
    message:
      'Kies een CSV-bestand met een code en een naam per installatie. Je ziet elke wijziging voordat er iets wordt opgeslagen.',
    limits: 'Maximaal {{rowCount, number}} rijen en {{megabyteCount}} MB',
    chooseFile: 'Bestand kiezen',
    shareTemplate: 'Sjabloon delen',
    shareFailed:
      'Het sjabloon delen is mislukt. Controleer de vrije opslag en probeer het opnieuw.',
  },
  file: {
    chooseAnother: 'Ander bestand kiezen',
    change: 'Wijzig',
    readFailed:
      'Dit bestand kon niet worden gelezen. Sla het op deze telefoon op en probeer het opnieuw.',
    preview_one: 'Eerste rij',
    preview_other: 'Eerste {{count}} rijen',
    delimiter: 'Scheidingsteken',
    delimiters: { semicolon: 'Puntkomma', comma: 'Komma', tab: 'Tab' },
    headerRow: 'Koprij',
    headerInRow: 'koppen in rij {{rowNumber}}',
    withoutHeader: 'geen koprij',
    noHeader: 'Geen koprij',
    encoding: 'Codering',
    encodings: {
      'utf-8': 'UTF-8',
      'windows-1252': 'Windows-1252 (Excel-CSV)',
      'utf-16le': 'UTF-16 (Unicodetekst)',
    },
  },
  refusals: {
    spreadsheet: {
      title: 'Dit is een werkmap, geen CSV-bestand',
      message:
        'Open het in je spreadsheetprogramma, sla het op als ‘CSV UTF-8’ en kies dat bestand.',
    },
    tooLarge: {
      title: 'Dit bestand is te groot',
      message:
        'De limiet is {{megabyteCount}} MB. Splits de lijst of verwijder kolommen die je niet nodig hebt.',
    },
    empty: {
      title: 'Dit bestand is leeg',
      message: 'Controleer of het blad met je installaties openstond toen je het als CSV opsloeg.',
    },
    headerOnly: {
      title: 'Dit bestand heeft alleen een koprij',
      message:
        'Zet onder de koppen een rij per installatie. Heeft het bestand geen koppen, kies dan ‘Geen koprij’.',
    },
    tooManyRows: {
      title: 'Dit bestand heeft te veel rijen',
      message:
        'De limiet is {{rowCount, number}} rijen. Splits de lijst en importeer de delen een voor een.',
    },
    tooManyColumns: {
      title: 'Dit bestand heeft te veel kolommen',
      message:
        'De limiet is {{columnCount}} kolommen. Verwijder de kolommen die je niet nodig hebt.',
    },
    wrongEncoding: {
      title: 'Dit bestand is geen {{encoding}}-tekst',
      message:
        'Kies de codering waarin het is opgeslagen en controleer het voorbeeld. Excel slaat een gewoon CSV-bestand op als Windows-1252.',
    },
    unclosedQuote: {
      title: 'Een aanhalingsteken is niet gesloten',
      message:
        'Een cel in rij {{rowNumber}} begint met een aanhalingsteken (") dat nergens wordt gesloten. Sluit of verwijder het en sla het bestand opnieuw op.',
    },
    textAfterQuote: {
      title: 'Er staat tekst na een aanhalingsteken',
      message:
        'Een cel in rij {{rowNumber}} loopt door na het sluitende aanhalingsteken ("), of dat teken ontbreekt. Verbeter de cel of kies een ander scheidingsteken.',
    },
  },
  columns: {
    matchedCount_one: '{{matchedCount}} van {{count}} kolom gekoppeld',
    matchedCount_other: '{{matchedCount}} van {{count}} kolommen gekoppeld',
    previewRows: 'Bekijk rijen',
    fieldFor: 'Veld voor {{header}}',
    extraColumn: 'Extra kolom',
    notImported: 'Niet importeren',
    noValues: 'Geen waarden',
    restored: 'De kolommen zijn gekoppeld zoals bij je vorige import met deze koppen.',
    statusHint:
      'Bij ‘Ook bijwerken’ vervangen de statussen in dit bestand wat op locatie is bevestigd.',
    extraHint: 'Extra kolommen blijven bij elke installatie bewaard en komen mee in je export.',
  },
  questions: {
    choose: 'Kies',
    missingColumn: {
      code: 'In welke kolom staat de code?',
      name: 'In welke kolom staat de naam?',
    },
    noOtherColumn:
      'Dit bestand heeft geen andere kolom. Controleer het scheidingsteken in de vorige stap.',
    missingColumns:
      'Elke installatie heeft een code en een naam nodig. Nog niet gekoppeld: {{fields}}.',
    severalBuildings:
      'In dit bestand staan {{buildingCount, number}} gebouwen. Kies de rijen van één gebouw of alle rijen.',
    building: 'Te importeren rijen',
    allBuildings: 'Alle gebouwen',
    ambiguousDates: 'Staat in ‘{{sample}}’ de dag of de maand voorop?',
    conflictingDates:
      'De datums spreken elkaar tegen: in ‘{{dayFirstSample}}’ staat de dag voorop en in ‘{{monthFirstSample}}’ de maand. Datums die niet bij je keuze passen, krijgen een waarschuwing.',
    dateOrder: 'Datumvolgorde',
    dateOrders: { dmy: 'Dag eerst', mdy: 'Maand eerst' },
    dateOrderExamples: { dmy: '03/04/2024 is 3 april', mdy: '03/04/2024 is 4 maart' },
  },
  modes: { label: 'Manier van importeren', add_only: 'Alleen nieuwe', upsert: 'Ook bijwerken' },
  review: {
    tiles: { additions: 'Nieuw', updates: 'Gewijzigd', unchanged: 'Gelijk', skipped: 'Overslaan' },
    sections: {
      conflicts: 'Conflicten met invoer op locatie',
      skipped: 'Overgeslagen rijen',
      warnings: 'Waarschuwingen',
      updates: 'Wijzigingen in bestaande installaties',
      newRooms: 'Nieuwe ruimtes',
      additions: 'Nieuwe installaties',
      unchanged: 'Ongewijzigde installaties',
    },
    showAll: 'Toon alle {{total, number}}',
    showOverview: 'Overzicht',
    emptySection: 'Geen',
    conflictHint: 'De waarde van de locatie blijft staan, tenzij je die uit het bestand aanvinkt.',
    acceptAll: 'Vink alles aan',
    acceptNone: 'Vink alles uit',
    onSite: 'Op locatie: {{value}}',
    inFile: 'In bestand: {{value}}',
    blank: 'leeg',
    change: '{{label}} wijzigt van {{oldValue}} naar {{newValue}}',
    ignoredStatuses:
      'De statussen in dit bestand worden niet geïmporteerd. Wil je dat wel, koppel die kolom dan aan Status en kies ‘Ook bijwerken’.',
    excludedRows_one:
      '{{count, number}} rij hoort niet bij het gekozen gebouw en wordt weggelaten.',
    excludedRows_other:
      '{{count, number}} rijen horen niet bij het gekozen gebouw en worden weggelaten.',
    planFailed: 'Het bestand kon niet met dit gebouw worden vergeleken. Er is niets gewijzigd.',
    nothingSaved: 'Er wordt niets opgeslagen totdat je importeert.',
    importAssets_one: 'Importeer {{count, number}} installatie',
    importAssets_other: 'Importeer {{count, number}} installaties',
    nothingToImport: 'Niets te importeren',
  },
  skipDetails: {
    shiftedCells:
      'Meer cellen dan de koprij kolommen heeft, dus de waarden zijn mogelijk verschoven',
    missingCode: 'Code ontbreekt',
    missingName: 'Naam ontbreekt',
    codeTooLong: 'Code is langer dan {{assetCodeLength}} tekens',
    nameTooLong: 'Naam is langer dan {{assetNameLength}} tekens',
    existingCode: 'Code {{code}} bestaat al',
    repeatedCode: 'Code {{code}} staat ook in rij {{firstRowNumber}}',
  },
  skipReasons: {
    shiftedCells: 'te veel cellen',
    missingCode: 'code ontbreekt',
    missingName: 'naam ontbreekt',
    codeTooLong: 'code te lang',
    nameTooLong: 'naam te lang',
    existingCode: 'code bestaat al',
    repeatedCode: 'dubbele code',
  },
  warning: '{{header}} ‘{{value}}’ {{problem}}',
  warnings: {
    installYearInvalid:
      'is geen jaar van {{minInstallYear}} t/m {{currentYear}}. Bewaard als extra kolom.',
    intervalInvalid:
      'is geen interval van 1 t/m {{maxIntervalMonths}} maanden. Bewaard als extra kolom.',
    conditionInvalid: 'is geen conditie van 1 t/m 5. Bewaard als extra kolom.',
    dateInvalid: 'is geen volledige, geldige datum. Bewaard als extra kolom.',
    dateInFuture: 'ligt in de toekomst. Bewaard als extra kolom.',
    roomNameTooLong: 'is langer dan {{roomNameLength}} tekens. Bewaard als extra kolom.',
    statusInvalid: 'is niet open, found, not_found of not_applicable. Bewaard als extra kolom.',
    scientificNotation:
      'is mogelijk een lang getal dat een spreadsheet heeft ingekort. Zo overgenomen.',
    lineBreak: 'bevat een regeleinde. Zo overgenomen.',
  },
  progress: {
    reading: 'Bestand lezen',
    planning: 'Vergelijken met dit gebouw',
    writing: 'Installaties opslaan',
    keepOpen: 'Houd de app open tot dit klaar is.',
  },
  summary: {
    title: 'Import voltooid',
    added: '{{total, number}} toegevoegd',
    updated: '{{total, number}} bijgewerkt',
    unchanged: '{{total, number}} ongewijzigd',
    skipped: '{{total, number}} overgeslagen',
    viewAssets: 'Bekijk installaties',
  },
  history: 'Eerdere imports',
  historyFailed: 'De eerdere imports konden niet worden geladen.',
  stop: {
    title: 'Deze import stoppen?',
    message: 'Er is niets opgeslagen en de keuzes die je hier hebt gemaakt, gaan verloren.',
    confirm: 'Stoppen',
    cancel: 'Verdergaan',
  },
};
