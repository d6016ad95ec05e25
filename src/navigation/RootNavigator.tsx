import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';

import { AssetDetailScreen } from '../screens/assets/AssetDetailScreen';
import { AssetsScreen } from '../screens/assets/AssetsScreen';
import { NewAssetScreen } from '../screens/assets/NewAssetScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { BuildingDashboardScreen } from '../screens/buildings/BuildingDashboardScreen';
import { BuildingFormScreen } from '../screens/buildings/BuildingFormScreen';
import { CaptureScreen } from '../screens/evidence/CaptureScreen';
import { EvidenceGalleryScreen } from '../screens/evidence/EvidenceGalleryScreen';
import { EvidenceViewerScreen } from '../screens/evidence/EvidenceViewerScreen';
import { LinkEvidenceScreen } from '../screens/evidence/LinkEvidenceScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { MaintenanceScreen } from '../screens/maintenance/MaintenanceScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { ProjectFormScreen } from '../screens/projects/ProjectFormScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { AddAssetToRoomScreen } from '../screens/rooms/AddAssetToRoomScreen';
import { RoomDetailScreen } from '../screens/rooms/RoomDetailScreen';
import { RoomsScreen } from '../screens/rooms/RoomsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

/** From iOS 26, a swipe anywhere goes back, which competes with panning a zoomed photo. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { dark, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  // No screen is a native modal: dialogs and sheets would render beneath it.
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen name="BuildingDashboard" component={BuildingDashboardScreen} />
        <Stack.Screen name="BuildingForm" component={BuildingFormScreen} />
        <Stack.Screen name="Assets" component={AssetsScreen} />
        <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
        <Stack.Screen name="NewAsset" component={NewAssetScreen} />
        <Stack.Screen name="Rooms" component={RoomsScreen} />
        <Stack.Screen name="RoomDetail" component={RoomDetailScreen} />
        <Stack.Screen name="AddAssetToRoom" component={AddAssetToRoomScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="EvidenceGallery" component={EvidenceGalleryScreen} />
        <Stack.Screen
          name="EvidenceViewer"
          component={EvidenceViewerScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen name="LinkEvidence" component={LinkEvidenceScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Maintenance" component={MaintenanceScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
