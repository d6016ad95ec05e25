import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { layoutStyles } from '../../../theme/layoutStyles';

export const CaptureButtons = memo(function CaptureButtons({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <AppButton
        icon="camera"
        label={t('common.photo')}
        onPress={() => navigation.navigate('Capture', { roomId, mode: 'photo' })}
        style={layoutStyles.fill}
      />
      <AppButton
        variant="tonal"
        icon="video-outline"
        label={t('common.video')}
        onPress={() => navigation.navigate('Capture', { roomId, mode: 'video' })}
        style={layoutStyles.fill}
      />
    </>
  );
});
