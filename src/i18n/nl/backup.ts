export default {
  title: 'Back-up maken',
  intro:
    'Een back-up is één bestand met je installaties, opmerkingen, foto’s en video’s. Je kunt het op deze of een andere telefoon terugzetten.',
  scope: 'Wat gaat er mee?',
  allProjects: 'Alle projecten',
  oneProject: 'Of één project',
  projectCount_one: '{{count, number}} project',
  projectCount_other: '{{count, number}} projecten',
  emptyTitle: 'Nog niets om te bewaren',
  emptyMessage: 'Zodra je een project hebt, kun je er een back-up van maken.',
  create: 'Back-up maken',
  creating: 'De back-up wordt gemaakt',
  failed: 'De back-up maken is mislukt. Controleer de vrije opslag en probeer het opnieuw.',
  readyTitle: 'Bewaar nu je back-up',
  readyMessage:
    'Zet het bestand buiten deze telefoon, bijvoorbeeld op een computer of je eigen drive.',
  notEncrypted: 'Het bestand heeft geen wachtwoord. Wie het heeft, kan het openen.',
  missingFiles_one:
    'Van {{count, number}} foto of video ontbrak een bestand op de telefoon. De gegevens erbij staan wel in de back-up.',
  missingFiles_other:
    'Van {{count, number}} foto’s en video’s ontbraken bestanden op de telefoon. De gegevens erbij staan wel in de back-up.',
  share: 'Delen',
  sharedTitle: 'Heb je de back-up bewaard?',
  sharedMessage: 'Walkdown kan niet zien of het bestand is opgeslagen of verstuurd.',
  sharedConfirm: 'Ja, bewaard',
  sharedCancel: 'Nog niet',
  stored: 'Back-up bewaard',
  leaveTitle: 'Teruggaan zonder te bewaren?',
  leaveMessage: 'Je hebt pas een back-up als je dit bestand opslaat of deelt.',
  leaveConfirm: 'Teruggaan',

  restoreTitle: 'Back-up terugzetten',
  startTitle: 'Haal je projecten terug',
  startMessage:
    'Kies een back-upbestand van Walkdown. Je ziet eerst wat erin zit en er wordt niets op deze telefoon overschreven.',
  pickFile: 'Back-upbestand kiezen',
  pickAnotherFile: 'Opnieuw een bestand kiezen',
  inspecting: 'De back-up wordt gecontroleerd',
  readFailed: 'Het bestand lezen is mislukt. Controleer de vrije opslag en probeer het opnieuw.',
  contents: 'In deze back-up',
  restoredAsCopy: 'Staat al op deze telefoon. Wordt toegevoegd als ‘{{copyName}}’.',
  copySuffix: '(kopie)',
  numberedCopySuffix: '(kopie {{copyNumber}})',
  neverOverwrites: 'Je huidige projecten en instellingen blijven zoals ze zijn.',
  restore_one: '{{count, number}} project terugzetten',
  restore_other: '{{count, number}} projecten terugzetten',
  restoring: 'De back-up wordt teruggezet',
  restoreFailed:
    'Terugzetten is mislukt, er is niets gewijzigd. Controleer de vrije opslag en probeer het opnieuw.',
  restoredTitle_one: '{{count, number}} project teruggezet',
  restoredTitle_other: '{{count, number}} projecten teruggezet',
  restoredMessage: 'Alles uit de back-up staat nu op deze telefoon.',
  viewProjects: 'Naar projecten',
  refusals: {
    notBackup: {
      title: 'Dit is geen back-up van Walkdown',
      message:
        'Kies het originele ZIP-bestand waarvan de naam begint met ‘walkdown-backup’. Een opleverpakket kun je niet terugzetten.',
    },
    truncated: {
      title: 'Deze back-up is onvolledig',
      message:
        'Het einde van het bestand ontbreekt. Download of kopieer het opnieuw en probeer het nog eens.',
    },
    corrupt: {
      title: 'Deze back-up is beschadigd',
      message:
        'Het bestand is na het maken veranderd. Gebruik een andere kopie of een eerdere back-up.',
    },
    newerVersion: {
      title: 'Werk Walkdown eerst bij',
      message: 'Deze back-up is gemaakt met een nieuwere versie van de app.',
    },
  },
  insufficientSpaceTitle: 'Te weinig vrije opslag',
  insufficientSpaceMessage: 'Maak {{size}} vrij op deze telefoon en kies het bestand opnieuw.',
  nothingRestored: 'Er is niets gewijzigd.',
};
