import { useTranslation } from 'react-i18next';

import { moveAssets, type MoveAssetsInput, undoAssetMove } from '../../services/assets/moveAssets';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useServiceContext } from '../useSession';
import { useWriteAction } from '../useWriteAction';

/**
 * Returns a function that moves assets at once and offers Undo. subject names the assets in the
 * snackbar. The function resolves to false when the write failed.
 */
export function useMoveAssets() {
  const { t } = useTranslation();
  const { playHapticFeedback } = useServiceContext();
  const saveMove = useWriteAction(moveAssets);
  const undoMove = useWriteAction(undoAssetMove);

  return async (input: MoveAssetsInput, subject: string): Promise<boolean> => {
    const outcome = await saveMove(input);
    if (outcome.isOk) {
      playHapticFeedback();
      showSnackbar({
        text: t('assets.moved', { subject }),
        action: { label: t('common.undo'), onPress: () => void undoMove(outcome.result) },
      });
    }
    return outcome.isOk;
  };
}
