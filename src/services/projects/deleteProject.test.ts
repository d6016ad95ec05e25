import { createSurveyedRoom } from '../../../test/support/createSurveyedRoom';
import { seedProject } from '../../../test/support/seedData';
import { listProjectSummaries } from '../../database/projects/projectRepository';
import { deleteProject } from './deleteProject';

it('leaves no media file', async () => {
  const { context, projectId } = await createSurveyedRoom();

  await deleteProject(context, projectId);

  expect(context.files.listUris()).toEqual([]);
});

it('keeps the other projects', async () => {
  const { context, projectId } = await createSurveyedRoom();

  await deleteProject(context, await seedProject(context, 'Other'));

  expect(await context.database.read(listProjectSummaries)).toMatchObject([
    { id: projectId, open: 2 },
  ]);
});
