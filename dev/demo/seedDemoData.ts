import { subDays } from 'date-fns/subDays';

import { insertAssets } from '../../src/database/assets/assetRepository';
import { insertBuildings } from '../../src/database/buildings/buildingRepository';
import { insertEvidence, insertEvidenceLinks } from '../../src/database/evidence/evidenceTable';
import { insertImportRuns } from '../../src/database/import-runs/importRunRepository';
import { insertProjects } from '../../src/database/projects/projectRepository';
import { insertRooms } from '../../src/database/rooms/roomRepository';
import type { FileStore } from '../../src/device/fileStore';
import type { StorageContext } from '../../src/services/serviceContext';
import {
  createBuildingRecords,
  type EvidenceRecord,
  VIDEO_DURATION_SECONDS,
} from './createBuildingRecords';
import type { DemoProject } from './demoTypes';
import { drawPhoto } from './drawPhoto';
import { createLongNameProjects } from './longNameProjects';
import { createRealisticProjects } from './realisticProjects';

const PHOTO_LONG_EDGE = 1200;
const THUMBNAIL_LONG_EDGE = 400;

export type DemoVariant = 'realistic' | 'long';

interface DemoOptions {
  variant?: DemoVariant;
  /** Renders svg at the size in its width and height attributes. Calls can overlap. */
  renderJpeg: (svg: string) => Promise<Uint8Array>;
  /** Without this function, the demo data has no video. */
  renderVideo?: (svg: string, durationSeconds: number) => Promise<Uint8Array>;
}

function createProjectRecords(context: StorageContext, demoProject: DemoProject) {
  const { buildings, daysSinceChange, ...details } = demoProject;
  const changedAt = subDays(context.getNow(), daysSinceChange);
  const project = {
    ...details,
    id: context.createId(),
    createdAt: subDays(changedAt, 5).toISOString(),
    updatedAt: changedAt.toISOString(),
  };
  return {
    project,
    buildings: buildings.map((building) =>
      createBuildingRecords(context, building, project.id, changedAt),
    ),
  };
}

async function writeMediaFiles(
  files: FileStore,
  { evidence, drawing }: EvidenceRecord,
  { renderJpeg, renderVideo }: DemoOptions,
): Promise<void> {
  const svg = drawPhoto(drawing, PHOTO_LONG_EDGE);
  const media =
    evidence.kind === 'video' && renderVideo
      ? await renderVideo(svg, VIDEO_DURATION_SECONDS)
      : await renderJpeg(svg);
  const thumbnail = await renderJpeg(drawPhoto(drawing, THUMBNAIL_LONG_EDGE));
  await files.writeFile(files.getDocumentUri(evidence.filePath), media);
  await files.writeFile(files.getDocumentUri(evidence.thumbPath), thumbnail);
}

/**
 * Inserts the demo projects, with dates relative to `context.getNow()`, and returns the IDs of the
 * first project and its first building.
 */
export async function seedDemoData(context: StorageContext, options: DemoOptions) {
  const demoProjects =
    options.variant === 'long' ? createLongNameProjects() : createRealisticProjects();
  const projects = demoProjects.map((project) => createProjectRecords(context, project));
  const buildings = projects.flatMap((records) => records.buildings);
  const evidenceRecords = buildings
    .flatMap((records) => records.evidenceRecords)
    .filter(({ evidence }) => evidence.kind === 'photo' || options.renderVideo !== undefined);
  const links = evidenceRecords.flatMap(({ evidence, assetIds }) =>
    assetIds.map((assetId) => ({ evidenceId: evidence.id, assetId })),
  );

  await Promise.all(
    evidenceRecords.map((record) => writeMediaFiles(context.files, record, options)),
  );
  await context.database.write(async (transaction) => {
    await insertProjects(
      transaction,
      projects.map(({ project }) => project),
    );
    for (const { building, rooms, assets, importRun } of buildings) {
      await insertBuildings(transaction, [building]);
      await insertRooms(transaction, rooms);
      await insertAssets(transaction, assets);
      await insertImportRuns(transaction, [importRun]);
    }
    await insertEvidence(
      transaction,
      evidenceRecords.map(({ evidence }) => evidence),
    );
    await insertEvidenceLinks(transaction, links);
  });

  const firstBuilding = buildings[0]?.building;
  if (firstBuilding === undefined) {
    throw new Error(`Demo variant ${options.variant} has no building`);
  }
  return { projectId: firstBuilding.projectId, buildingId: firstBuilding.id };
}
