import { createSurveyedRoom } from '../../../test/support/createSurveyedRoom';
import { deleteBuilding } from './deleteBuilding';

it('leaves no media file', async () => {
  const { context, buildingId } = await createSurveyedRoom();

  await deleteBuilding(context, buildingId);

  expect(context.files.listUris()).toEqual([]);
});
