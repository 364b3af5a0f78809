import { type ReactNode, useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { layout } from '../../components/layoutStyles';
import { SectionLabel } from '../../components/SectionLabel';
import { StackScreen } from '../../components/StackScreen';
import { ValueRow } from '../../components/ValueRow';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { useStores } from '../../hooks/useStores';
import type { IconName } from '../../types/iconName';
import { formatRam, NOT_AVAILABLE } from '../../utils/format';

const FACTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'shield-check-outline',
    title: 'No account, no server',
    text: 'Your games, history and captures are stored only on this phone.',
  },
  {
    icon: 'dns-outline',
    title: 'A VPN that stays on the phone',
    text: 'Net Optimizer passes DNS lookups to the server you chose and touches no other traffic.',
  },
  {
    icon: 'restore',
    title: 'Your phone is put back',
    text: 'Brightness, volume, rotation and Do Not Disturb return when a session ends.',
  },
  {
    icon: 'speedometer',
    title: 'Honest readings',
    text: 'FPS is an estimate from the display, not the game’s own frame rate. Quickslot doesn’t make games run faster.',
  },
];

export function AboutScreen(): ReactNode {
  const { diagnostics } = useStores();
  const { status, value: device } = useLoadedValue(
    useCallback(() => diagnostics.describeDevice(), [diagnostics]),
  );
  const missingText = status === 'loading' ? '…' : NOT_AVAILABLE;
  return (
    <StackScreen title="About">
      <ScrollView focusable contentContainerStyle={useContentStyle('screen')}>
        <Heading
          picture={<IconBadge icon="lightning-bolt" />}
          title="Quickslot"
          detail={`Version ${device?.appVersion ?? missingText}`}
        />
        <SectionLabel title="How it works" />
        <Card variant="padded">
          {FACTS.map(({ icon, title, text }) => (
            <View key={title} accessible style={layout.wideRow}>
              <Icon name={icon} color="accent" />
              <View style={layout.fill}>
                <AppText variant="rowStrong">{title}</AppText>
                <AppText variant="detail" color="textSecondary">
                  {text}
                </AppText>
              </View>
            </View>
          ))}
        </Card>
        <SectionLabel title="This phone" />
        <Card variant="padded">
          <ValueRow label="Model" value={device?.model ?? missingText} />
          <ValueRow label="Android" value={device?.androidVersion ?? missingText} />
          <ValueRow
            label="RAM"
            value={device ? formatRam(device.totalRamBytes / 2 ** 20) : missingText}
          />
        </Card>
      </ScrollView>
    </StackScreen>
  );
}
