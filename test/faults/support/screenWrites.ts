import { screen } from '@testing-library/react-native';

import { pressShutter, takeAndKeepPhoto } from '../../support/cameraActions';
import {
  renderApp,
  renderAsset,
  renderDashboard,
  renderRoom,
  renderSettingsItem,
} from '../../support/renderApp';
import { PROJECT_NAME, seedDraft } from '../../support/seedData';
import {
  findButton,
  findInDialog,
  pressButton,
  pressInDialog,
  pressMenuItem,
  pressRole,
  pressText,
  typeText,
} from '../../support/userActions';
import { createBackupBytes } from '../../support/zipArchives';
import type { ScreenSurvey } from './screenFaults';

export const PHOTO_TILE = 'Photo · Overview · Seal';

const EVIDENCE_FAILURE_TEXT = /^Could not save the photo/;

interface ScreenWrite {
  /** Renders the app, completes the input and returns the control that submits it. */
  prepare: (survey: ScreenSurvey) => ReturnType<typeof findButton>;
  successText: string | RegExp;
  /** Omitted when it is the general message for a failed save. */
  failureText?: RegExp;
  /** The operation that occurs once for each submit. Omitted when it is COMMIT. */
  operationName?: string;
}

export async function renderProject({ adapters }: ScreenSurvey) {
  await renderApp(adapters);
  await pressText(PROJECT_NAME);
  await findButton('Edit project');
}

async function renderSelection({ adapters }: ScreenSurvey) {
  await renderRoom(adapters, 'Plant room');
  await pressButton('Select assets');
  await pressButton('Select all');
}

async function renderCamera({ adapters }: ScreenSurvey) {
  await renderRoom(adapters, 'Plant room');
  await pressButton('Photo');
}

async function renderViewer({ adapters }: ScreenSurvey) {
  await renderRoom(adapters, 'Plant room');
  await pressButton(PHOTO_TILE);
  await screen.findByText(/Booster pump/);
}

export const SCREEN_WRITES: Record<string, ScreenWrite> = {
  'saving a project': {
    async prepare({ adapters }) {
      await renderApp(adapters);
      await pressButton('Create project');
      await typeText('Name', 'Clinic');
      return findButton('Save');
    },
    successText: 'No buildings yet',
  },
  'deleting a project': {
    async prepare(survey) {
      await renderProject(survey);
      await pressButton('Edit project');
      await pressButton('Delete project');
      return findInDialog('Delete');
    },
    successText: 'No projects yet',
  },
  'saving a building': {
    async prepare(survey) {
      await renderProject(survey);
      await pressButton('Add building');
      await typeText('Name', 'Annex');
      return findButton('Save');
    },
    successText: 'Start with the asset list',
  },
  'deleting a building': {
    async prepare({ adapters }) {
      await renderDashboard(adapters);
      await pressButton('Edit building');
      await pressButton('Delete building');
      return findInDialog('Delete');
    },
    successText: 'No buildings yet',
  },
  'saving a room': {
    async prepare({ adapters }) {
      await renderDashboard(adapters);
      await pressText('Rooms');
      await pressButton('Add room');
      await typeText('Name', 'Basement');
      return findInDialog('Save');
    },
    successText: 'Basement',
  },
  'merging rooms': {
    async prepare({ adapters }) {
      await renderRoom(adapters, 'Plant room');
      await pressMenuItem('Merge into another room');
      await pressInDialog('Roof');
      return findInDialog('Merge');
    },
    successText: 'Rooms merged',
  },
  'deleting a room': {
    async prepare({ adapters }) {
      await renderRoom(adapters, 'Plant room');
      await pressMenuItem('Delete room');
      return findInDialog('Delete');
    },
    successText: 'Unassigned assets',
  },
  'adding an asset': {
    async prepare({ adapters }) {
      await renderDashboard(adapters);
      await pressText('Assets');
      await pressButton('Add asset');
      await typeText('Name', 'Boiler');
      return findButton('Save');
    },
    successText: 'NEW-001 added',
  },
  'editing an asset': {
    async prepare({ adapters }) {
      await renderAsset(adapters, 'P-1');
      await typeText('Notes', 'Worn seal');
      return findButton('Save');
    },
    successText: 'P-1 saved',
  },
  'deleting an asset': {
    async prepare({ adapters }) {
      await renderAsset(adapters, 'P-1');
      await pressMenuItem('Delete asset');
      return findInDialog('Delete');
    },
    successText: 'P-1 deleted',
  },
  'setting a status on the asset screen': {
    async prepare({ adapters }) {
      await renderAsset(adapters, 'P-1');
      return findButton('Found');
    },
    successText: 'P-1 marked found',
  },
  'setting a status in a room': {
    async prepare({ adapters }) {
      await renderRoom(adapters, 'Plant room');
      return findButton('Found: P-1');
    },
    successText: 'P-1 marked found',
  },
  'setting the status of a selection': {
    async prepare(survey) {
      await renderSelection(survey);
      return findButton('Found');
    },
    successText: '2 assets marked found',
  },
  'undoing a status': {
    async prepare({ adapters }) {
      await renderRoom(adapters, 'Plant room');
      await pressButton('Found: P-1');
      await screen.findByText('1 / 2 checked');
      return screen.findByText('Undo');
    },
    successText: '0 / 2 checked',
  },
  'moving a selection': {
    async prepare(survey) {
      await renderSelection(survey);
      await pressButton('Move to room');
      return findInDialog('Roof');
    },
    successText: '2 assets moved',
  },
  'moving an asset into a room': {
    async prepare({ adapters }) {
      await renderRoom(adapters, 'Plant room');
      await pressButton('Add asset');
      return screen.findByText('Move here');
    },
    successText: 'Assets · 3',
  },
  'keeping a photo': {
    async prepare(survey) {
      await renderCamera(survey);
      await pressShutter();
      return findButton('Keep');
    },
    successText: 'Save evidence',
    failureText: EVIDENCE_FAILURE_TEXT,
  },
  'saving evidence': {
    async prepare(survey) {
      await renderCamera(survey);
      await takeAndKeepPhoto();
      return findButton('Save');
    },
    successText: 'Evidence · 2',
    failureText: EVIDENCE_FAILURE_TEXT,
  },
  'discarding a draft': {
    async prepare({ adapters, context, roomId }) {
      await seedDraft(context, roomId);
      await seedDraft(context, roomId, { kind: 'video' });
      await renderApp(adapters);
      await pressButton('Discard');
      return findInDialog('Discard');
    },
    successText: 'Unsaved video',
  },
  'editing evidence': {
    async prepare(survey) {
      await renderViewer(survey);
      await pressButton('Edit');
      await typeText('Caption', 'Leak');
      return findButton('Save');
    },
    successText: 'Changes saved',
  },
  'deleting evidence': {
    async prepare(survey) {
      await renderViewer(survey);
      await pressButton('Delete');
      return findInDialog('Delete');
    },
    successText: 'Evidence · 0',
  },
  'linking evidence': {
    async prepare({ adapters }) {
      await renderAsset(adapters, 'P-2');
      await pressButton('Link');
      await pressRole('checkbox', PHOTO_TILE);
      return findButton('Save');
    },
    successText: 'Evidence · 1',
  },
  'unlinking evidence': {
    async prepare({ adapters }) {
      await renderAsset(adapters, 'P-1');
      return screen.findByText('Unlink');
    },
    successText: /^Unlinked/,
  },
  importing: {
    async prepare({ adapters }) {
      await renderDashboard(adapters);
      await pressText('Import CSV');
      adapters.documents.queuePick('assets.csv', 'code;name\nB-1;Boiler\n');
      await pressButton('Choose file');
      await pressButton('Continue');
      await screen.findByText(/matched$/);
      await pressButton('Continue');
      return findButton('Import 1 asset');
    },
    successText: '1 added',
  },
  exporting: {
    async prepare({ adapters }) {
      await renderDashboard(adapters);
      await pressText('Export CSV');
      await pressText('Handover package (ZIP)');
      return findButton('Save to a folder');
    },
    successText: /^Saved as handover_/,
    failureText: /^Could not create the file/,
    operationName: 'printToPdf',
  },
  'creating a backup': {
    async prepare(survey) {
      await renderSettingsItem(survey.adapters, 'Create a backup');
      return findButton('Create backup');
    },
    successText: 'Now store your backup',
    failureText: /^Could not create the backup/,
    operationName: 'openForWriting',
  },
  restoring: {
    async prepare(survey) {
      survey.adapters.documents.queuePick('backup.zip', await createBackupBytes(survey.context));
      await renderSettingsItem(survey.adapters, 'Restore a backup');
      await pressButton('Choose backup file');
      return findButton('Restore 1 project');
    },
    successText: '1 project restored',
    failureText: /^Could not restore/,
  },
  erasing: {
    async prepare(survey) {
      await renderSettingsItem(survey.adapters, 'Erase all data');
      await typeText('Type ERASE to confirm', 'ERASE');
      return findInDialog('Erase everything');
    },
    successText: 'No projects yet',
    failureText: /^Could not start erasing/,
    operationName: 'writeFile',
  },
};
