import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusButtons } from '../../../components/assets/StatusButtons';
import { AppButton } from '../../../components/common/AppButton';
import { AppText } from '../../../components/common/AppText';
import { StatusChip } from '../../../components/common/StatusChip';
import type { Asset, AssetStatus } from '../../../domain/entities';
import { useSetAssetStatus } from '../../../hooks/assets/useSetAssetStatus';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRelativeDayFormatter } from '../../../hooks/useRelativeDayFormatter';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';

export const StatusSection = memo(function StatusSection({ asset }: { asset: Asset }) {
  const { id, buildingId, code, status, statusConfirmedAt } = asset;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const formatRelativeDay = useRelativeDayFormatter();
  const setAssetStatus = useSetAssetStatus();
  const { runAction: changeStatus } = useExclusiveAction((newStatus: AssetStatus) =>
    setAssetStatus({ buildingId, assetIds: [id], status: newStatus }, code),
  );

  return (
    <View>
      <StatusButtons currentStatus={status} onSelect={changeStatus} />
      <View style={[layoutStyles.spacedRow, styles.confirmation]}>
        {statusConfirmedAt === null ? (
          <>
            <AppText variant="secondary">{t('assets.notChecked')}</AppText>
            <StatusChip status={status} />
          </>
        ) : (
          <>
            <AppText variant="secondary" style={layoutStyles.shrink}>
              {t('assets.confirmedAt', {
                date: formatRelativeDay(statusConfirmedAt),
                time: formatTime(statusConfirmedAt),
              })}
            </AppText>
            <AppButton
              variant="text"
              label={t('assets.resetToOpen')}
              onPress={() => changeStatus('open')}
            />
          </>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  confirmation: { minHeight: MIN_TOUCH_SIZE, marginBottom: -SPACING.xs },
});
