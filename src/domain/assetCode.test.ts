import { suggestAssetCode } from './assetCode';

it('suggests the first unused number, ignoring case', () => {
  expect(suggestAssetCode(['NEW-001', 'new-002', 'NEW-004'])).toBe('NEW-003');
});
