import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { PermissionRow } from '../../components/PermissionRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SettingToggleRow } from '../../components/SettingToggleRow';
import { TabHeader } from '../../components/TabHeader';
import { RESTRICTED_SETTINGS_HELP } from '../../constants/permissionInfo';
import { useContentStyle } from '../../hooks/useContentStyle';
import { BubbleSettings } from './BubbleSettings';
import { ClearDataButton } from './ClearDataButton';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={useContentStyle('dock')}>
      <TabHeader title="Settings" />
      <BubbleSettings />
      <Card>
        <SettingToggleRow
          setting="autoEnableOnLaunch"
          icon="lightning-bolt"
          title="Auto-enable Game Mode on launch"
          description="Use your tools even when the master switch is off"
        />
      </Card>
      <SectionLabel title="Permissions" />
      <Card>
        <PermissionRow permission="overlay" />
        <PermissionRow permission="usageAccess" />
        <PermissionRow permission="notifications" />
        <PermissionRow permission="writeSettings" />
        <PermissionRow permission="doNotDisturb" />
        <PermissionRow permission="recordAudio" />
      </Card>
      <AppText variant="caption" color="textMuted">
        {RESTRICTED_SETTINGS_HELP}
      </AppText>
      <SectionLabel title="App" />
      <Card>
        <SettingToggleRow
          setting="diagnosticsOn"
          icon="stethoscope"
          title="Send anonymous diagnostics"
          description="Kept on this phone. Nothing is sent."
        />
        <LinkRow
          icon="text-box-outline"
          title="Diagnostics log"
          onPress={() => navigation.navigate('Diagnostics')}
        />
        <LinkRow
          icon="information-outline"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <ClearDataButton />
    </ScrollView>
  );
}
