import { openDatabase } from '../../src/database/openDatabase';
import { listProjectSummaries } from '../../src/database/projects/projectRepository';
import type { DeviceAdapters } from '../../src/device/adapters';
import { encodeJpeg, recordCanvas, renderSvgToCanvas } from '../stand-ins/canvasMedia';
import { type DemoVariant, seedDemoData } from './seedDemoData';

/** Seeds the browser preview, unless its database already has a project. */
export async function seedPreview(adapters: DeviceAdapters, variant: DemoVariant): Promise<void> {
  const { database } = await openDatabase(adapters.sqlite);
  if ((await database.read(listProjectSummaries)).length === 0) {
    await seedDemoData(
      { ...adapters, database },
      {
        variant,
        renderJpeg: async (svg) => encodeJpeg(await renderSvgToCanvas(svg)),
        renderVideo: async (svg, durationSeconds) =>
          recordCanvas(await renderSvgToCanvas(svg), AbortSignal.timeout(durationSeconds * 1000)),
      },
    );
  }
  await database.close();
}
