import type { ScreenHeaderProps } from '../../../components/common/ScreenHeader';

/** Each step renders a whole Screen, because it owns the footer. */
export interface StepProps {
  buildingId: string;
  header: ScreenHeaderProps;
}
