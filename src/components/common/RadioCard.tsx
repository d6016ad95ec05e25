import type { IconName } from '../../theme/icons';
import { AppIcon } from './AppIcon';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { TitleRow } from './TitleRow';

interface RadioCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One choice in a view with the role `radiogroup`. */
export function RadioCard({ icon, title, subtitle, isSelected, onSelect }: RadioCardProps) {
  return (
    <Card role="radio" aria-checked={isSelected} isSelected={isSelected} onPress={onSelect}>
      <TitleRow
        title={title}
        subtitle={subtitle}
        leading={<IconBadge icon={icon} isFilled={isSelected} />}
        trailing={
          <AppIcon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'secondaryText'}
          />
        }
      />
    </Card>
  );
}
