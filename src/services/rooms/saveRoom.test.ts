import { createSurveyedRoom } from '../../../test/support/createSurveyedRoom';
import { seedRoom } from '../../../test/support/seedData';

it('rejects a name that the floor already has', async () => {
  const { context, buildingId } = await createSurveyedRoom();

  await expect(seedRoom(context, buildingId, 'PLANT ROOM', '-1')).rejects.toMatchObject({
    code: 'duplicateRoom',
  });
});

it('accepts the same name on another floor', async () => {
  const { context, buildingId } = await createSurveyedRoom();

  await expect(seedRoom(context, buildingId, 'Plant room', '4')).resolves.toEqual(
    expect.any(String),
  );
});
