import type { AssetListItem } from '../../database/assets/assetListQueries';

export interface SelectableRowProps {
  asset: AssetListItem;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (assetId: string) => void;
  onToggle: (assetId: string) => void;
}

/** A tap opens the asset and a long press selects it; in selection mode, a tap toggles it. */
export function getRowPressProps({ asset, isSelected, onOpen, onToggle }: SelectableRowProps) {
  const isSelecting = isSelected !== undefined;
  return {
    role: isSelecting ? 'checkbox' : 'button',
    'aria-checked': isSelected,
    onPress: () => (isSelecting ? onToggle(asset.id) : onOpen(asset.id)),
    onLongPress: () => onToggle(asset.id),
  } as const;
}
