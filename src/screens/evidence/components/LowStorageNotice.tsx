import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/common/Notice';
import { useLowFreeByteCount } from '../../../hooks/evidence/useMediaFiles';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';

export function LowStorageNotice() {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const freeByteCount = useLowFreeByteCount();

  if (freeByteCount === null) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={[layoutStyles.readableWidth, styles.container]}>
      <Notice
        icon="alert-outline"
        text={t('evidence.lowStorage', { size: formatByteCount(freeByteCount) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
