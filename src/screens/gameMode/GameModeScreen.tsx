import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '../../components/Card';
import { MasterSwitch } from '../../components/MasterSwitch';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { SettingToggleRow } from '../../components/SettingToggleRow';
import { TabHeader } from '../../components/TabHeader';
import { useContentStyle } from '../../hooks/useContentStyle';
import { usePermission } from '../../hooks/usePermission';
import { useSetting } from '../../hooks/useSetting';
import { DefaultLevelRow } from './DefaultLevelRow';
import { EditorLinks } from './EditorLinks';
import { ToolToggles } from './ToolToggles';

export function GameModeScreen(): ReactNode {
  return (
    <ScrollView contentContainerStyle={useContentStyle('dock')}>
      <TabHeader title="Game Mode" />
      <GameModeSwitch />
      <ToolToggles />
      <EditorLinks />
      <SectionLabel title="When a game starts" />
      <Card>
        <DefaultLevelRow
          tool="brightness"
          setting="defaultBrightness"
          requiredPermission="writeSettings"
        />
        <DefaultLevelRow tool="volume" setting="defaultVolume" />
        <SettingToggleRow
          setting="doNotDisturb"
          icon="minus-circle-outline"
          title="Do Not Disturb"
          description="Alarms and game sound still play"
          requiredPermission="doNotDisturb"
        />
        <SettingToggleRow
          setting="hapticOn"
          isInverted
          icon="vibrate-off"
          title="No touch vibration"
          description="A game’s own rumble isn’t affected"
          requiredPermission="writeSettings"
        />
        <SettingToggleRow
          setting="startsVpn"
          icon="dns-outline"
          title="Start Net Optimizer"
          description="Stops when the session ends"
        />
      </Card>
      <UsageAccessOffer />
    </ScrollView>
  );
}

function GameModeSwitch(): ReactNode {
  const [isEnabled, saveEnabled] = useSetting('enabled');
  const [isAutoEnabled] = useSetting('autoEnableOnLaunch');
  const offText = isAutoEnabled ? 'Turns on when a game starts' : 'Games open without your tools';
  return (
    <MasterSwitch
      icon="lightning-bolt"
      label="Game Mode"
      title={`Game Mode is ${isEnabled ? 'on' : 'off'}`}
      description={isEnabled ? 'Your tools float over every game' : offText}
      isOn={isEnabled}
      onChange={saveEnabled}
    />
  );
}

function UsageAccessOffer(): ReactNode {
  const [isGranted, requestPermission] = usePermission('usageAccess');
  return (
    !isGranted && (
      <Notice
        icon="exit-to-app"
        text="Optional: with usage access, your tools hide when you leave the game. Without it they stay over other apps."
        action={{ label: 'Allow', onPress: requestPermission }}
      />
    )
  );
}
